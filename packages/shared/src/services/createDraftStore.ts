import { MAX_TITLE_CHARACTER_COUNT } from '../constants/limits';
import { createObservableState, type ObservableState } from '../state/createObservableState';
import { editSection, getInputValue, isSectionOversized } from '../text/editSection';
import { findTextEdit } from '../text/findTextEdit';
import { measureText } from '../text/measureText';
import { limitInputText, sanitizeInputText } from '../text/sanitizeInputText';
import {
  getSectionPosition,
  joinSections,
  openSectionAtLine,
  type SectionedText,
} from '../text/sectionedText';
import {
  SIDES,
  TEXT_FIELDS,
  type ComparisonInput,
  type ComparisonOptions,
  type Side,
  type Summary,
} from '../types/diff';
import type { Comparison, ComparisonChanges } from '../types/records';
import type { ComparisonRepository } from '../types/repositories';
import { createAutosaver, type SaveStatus } from './createAutosaver';

export interface Draft extends ComparisonOptions {
  title: string;
  source: SectionedText;
  revised: SectionedText;
  /** Increases when a section changes other than by typing, so that the input can be reset. */
  sectionVersion: number;
  /** Increases with each change to a text or an option. */
  inputVersion: number;
  saveStatus: SaveStatus;
}

/** The Editor's in-memory comparison. Each change is saved automatically. */
export interface DraftStore extends ObservableState<Draft> {
  /** The title as it is saved, which is never blank. */
  getTitle(): string;
  getInput(): ComparisonInput;
  setTitle(title: string): void;
  setOptions(options: Partial<ComparisonOptions>): void;
  editText(side: Side, inputValue: string): void;
  replaceText(side: Side, text: string): void;
  swapSides(): void;
  /** `openSection` selects another section of the same text. */
  changeSection(side: Side, openSection: (current: SectionedText) => SectionedText): void;
  /** Stores `summary` unless the draft has changed since `inputVersion`. */
  saveSummary(summary: Summary, inputVersion: number): Promise<boolean>;
  flush(): Promise<boolean>;
  listUnsavedSides(): Side[];
}

type InputField = keyof ComparisonInput;
type DraftField = InputField | 'title' | 'summary';

export function createDraftStore(
  comparisons: ComparisonRepository,
  comparison: Comparison,
  defaultTitle: string,
): DraftStore {
  const { getState, subscribe, updateState } = createObservableState<Draft>({
    title: comparison.title,
    caseMode: comparison.caseMode,
    whitespaceMode: comparison.whitespaceMode,
    source: openSectionAtLine(comparison.sourceText, 1),
    revised: openSectionAtLine(comparison.revisedText, 1),
    sectionVersion: 0,
    inputVersion: 0,
    saveStatus: 'saved',
  });
  const autosaver = createAutosaver(saveFields, (saveStatus) => updateState({ saveStatus }));
  let lastResult: { summary: Summary; inputVersion: number } | null = null;

  function getTitle(): string {
    return getState().title.trim() || defaultTitle;
  }

  async function saveFields(fields: ReadonlySet<DraftField>): Promise<void> {
    const draft = getState();
    const summary = lastResult?.inputVersion === draft.inputVersion ? lastResult.summary : null;
    const changes: ComparisonChanges = {};
    if (fields.has('title')) changes.title = getTitle();
    if (fields.has('caseMode')) changes.caseMode = draft.caseMode;
    if (fields.has('whitespaceMode')) changes.whitespaceMode = draft.whitespaceMode;
    if (fields.has('sourceText')) changes.sourceText = joinSections(draft.source);
    if (fields.has('revisedText')) changes.revisedText = joinSections(draft.revised);

    if (Object.keys(changes).length > 0) {
      await comparisons.update(comparison.id, changes, Date.now());
    }
    if (summary && fields.has('summary')) {
      await comparisons.saveSummary(comparison.id, summary, Date.now());
    }
  }

  function changeInput(changes: Partial<Draft>, fields: InputField[]): void {
    updateState({ ...changes, inputVersion: getState().inputVersion + 1 });
    autosaver.schedule(fields);
  }

  function changeSection(side: Side, openSection: (current: SectionedText) => SectionedText): void {
    const draft = getState();
    updateState({ [side]: openSection(draft[side]), sectionVersion: draft.sectionVersion + 1 });
  }

  function replaceSide(side: Side, text: string, lineNo: number): void {
    changeSection(side, () => openSectionAtLine(text, lineNo));
    changeInput({}, [TEXT_FIELDS[side]]);
  }

  return {
    getState,
    subscribe,
    getTitle,
    changeSection,
    flush: autosaver.flush,
    listUnsavedSides: () => SIDES.filter((side) => autosaver.isUnsaved(TEXT_FIELDS[side])),

    getInput() {
      const { source, revised, caseMode, whitespaceMode } = getState();
      const sourceText = joinSections(source);
      return { sourceText, revisedText: joinSections(revised), caseMode, whitespaceMode };
    },

    setTitle(title) {
      const singleLineTitle = title.replace(/[\r\n]+/g, ' ');
      updateState({
        title: limitInputText(getState().title, singleLineTitle, MAX_TITLE_CHARACTER_COUNT),
      });
      autosaver.schedule(['title']);
    },

    setOptions(options) {
      const changedFields = (['caseMode', 'whitespaceMode'] as const).filter(
        (field) => options[field] !== undefined && options[field] !== getState()[field],
      );
      if (changedFields.length > 0) changeInput(options, changedFields);
    },

    editText(side, inputValue) {
      const current = getState()[side];
      const edited = editSection(current, inputValue);
      if (isSectionOversized(edited)) {
        replaceSide(side, joinSections(edited), findEditedLineNo(current, inputValue));
      } else {
        changeInput({ [side]: edited }, [TEXT_FIELDS[side]]);
      }
    },

    replaceText(side, text) {
      replaceSide(side, sanitizeInputText(text), 1);
    },

    swapSides() {
      const { source, revised, sectionVersion } = getState();
      changeInput({ source: revised, revised: source, sectionVersion: sectionVersion + 1 }, [
        'sourceText',
        'revisedText',
      ]);
    },

    saveSummary(summary, inputVersion) {
      lastResult = { summary, inputVersion };
      autosaver.schedule(['summary']);
      return autosaver.flush();
    },
  };
}

function findEditedLineNo(sectionedText: SectionedText, inputValue: string): number {
  const { start } = findTextEdit(getInputValue(sectionedText), inputValue);
  const { lineBreakCount } = measureText(inputValue.slice(0, start));
  return getSectionPosition(sectionedText).firstLineNo + lineBreakCount;
}
