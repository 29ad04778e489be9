import { useState } from 'react';

import type { Draft, DraftStore } from '@lineproof/shared/services/createDraftStore';
import { getInputValue } from '@lineproof/shared/text/editSection';
import type { TextMetrics } from '@lineproof/shared/text/measureText';
import { findLineStart } from '@lineproof/shared/text/sectionBounds';
import {
  getSectionPosition,
  getTotalMetrics,
  isSectioned,
  joinSections,
  openNextSection,
  openPreviousSection,
  openSectionAtLine,
  type SectionPosition,
} from '@lineproof/shared/text/sectionedText';
import type { LineLocation, Side } from '@lineproof/shared/types/diff';

export interface EditorSide {
  side: Side;
  /** Changes whenever the input must be remounted. */
  inputKey: string;
  inputValue: string;
  initialCaretOffset: number | null;
  metrics: TextMetrics;
  /** Null when the input shows the whole text. */
  sectionPosition: SectionPosition | null;
  selectSide(side: Side): void;
  changeText(inputValue: string): void;
  showPreviousSection(): void;
  showNextSection(): void;
  showLine(location: LineLocation): void;
}

/** The side and the section that the Editor's input shows. */
export function useEditorSide(store: DraftStore, draft: Draft): EditorSide {
  const [side, setSide] = useState<Side>('source');
  const [caret, setCaret] = useState<{ sectionVersion: number; offset: number } | null>(null);
  const text = draft[side];

  function showLine(location: LineLocation): void {
    const opened = openSectionAtLine(
      joinSections(store.getState()[location.side]),
      location.lineNo,
    );
    store.changeSection(location.side, () => opened);
    setSide(location.side);
    setCaret({
      sectionVersion: store.getState().sectionVersion,
      offset: isSectioned(opened) ? 0 : findLineStart(getInputValue(opened), location.lineNo),
    });
  }

  return {
    side,
    inputKey: `${side}-${draft.sectionVersion}`,
    inputValue: getInputValue(text),
    initialCaretOffset: caret?.sectionVersion === draft.sectionVersion ? caret.offset : null,
    metrics: getTotalMetrics(text),
    sectionPosition: isSectioned(text) ? getSectionPosition(text) : null,
    selectSide(selectedSide) {
      setCaret(null);
      setSide(selectedSide);
    },
    changeText: (inputValue) => store.editText(side, inputValue),
    showPreviousSection: () => store.changeSection(side, openPreviousSection),
    showNextSection: () => store.changeSection(side, openNextSection),
    showLine,
  };
}
