import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import type { Comparison } from '@lineproof/shared/types/records';

import { ActionBar } from '../../../src/components/common/ActionBar';
import { AppText } from '../../../src/components/common/AppText';
import { BottomSheet } from '../../../src/components/common/BottomSheet';
import { Button } from '../../../src/components/common/Button';
import { IconButton } from '../../../src/components/common/IconButton';
import { NavigationBar } from '../../../src/components/common/NavigationBar';
import { ProgressSheet } from '../../../src/components/common/ProgressSheet';
import { RecordLoader } from '../../../src/components/common/RecordLoader';
import { ScreenLayout } from '../../../src/components/common/ScreenLayout';
import { DraftHeader } from '../../../src/components/comparison/DraftHeader';
import { EditorBanners } from '../../../src/components/comparison/EditorBanners';
import { EditorMenuSheet } from '../../../src/components/comparison/EditorMenuSheet';
import { GoToLineSheet } from '../../../src/components/comparison/GoToLineSheet';
import { OptionsButton } from '../../../src/components/comparison/OptionsButton';
import { OptionsForm } from '../../../src/components/comparison/OptionsForm';
import { SaveStatusLabel } from '../../../src/components/comparison/SaveStatusLabel';
import { TextCard } from '../../../src/components/comparison/TextCard';
import { TextToolbar } from '../../../src/components/comparison/TextToolbar';
import { useKeyboardLayout } from '../../../src/hooks/editor/useKeyboardLayout';
import {
  useEditorScreen,
  type EditorScreenState,
} from '../../../src/hooks/screens/useEditorScreen';
import { useRouteRecord } from '../../../src/hooks/useRouteRecord';
import { useScreenSize } from '../../../src/hooks/useScreenSize';
import { goBack } from '../../../src/navigation/routes';
import { useRepositories } from '../../../src/providers/RepositoriesProvider';
import { MAX_BAR_FONT_SCALE, space } from '../../../src/theme/metrics';

export { RenderErrorScreen as ErrorBoundary } from '../../../src/components/common/RenderErrorScreen';

export default function EditorRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      record={useRouteRecord(useRepositories().comparisons)}
      heading={t('editor.heading')}
      missingMessage={{ title: t('editor.missing.title'), hint: t('editor.missing.hint') }}
    >
      {(comparison) => <Editor comparison={comparison} />}
    </RecordLoader>
  );
}

function Editor({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation();
  const screen = useEditorScreen(comparison);
  const keyboard = useKeyboardLayout();
  const { isWide } = useScreenSize();
  const { draft, store, editorSide, compareTask } = screen;
  const hasSheet = screen.sheet !== null || compareTask.progress !== null;

  return (
    <ScreenLayout sheet={hasSheet && <EditorSheet screen={screen} />}>
      <NavigationBar title={t('editor.heading')} onBack={goBack}>
        <SaveStatusLabel status={draft.saveStatus} />
        {keyboard.isKeyboardVisible ? (
          <Button
            variant="plain"
            label={t('common.done')}
            accessibilityLabel={t('common.hideKeyboard')}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={Keyboard.dismiss}
          />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreActions')}
            onPress={() => screen.openSheet('menu')}
          />
        )}
      </NavigationBar>

      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!keyboard.isMinimal && (
          <DraftHeader
            title={draft.title}
            isTitleHidden={keyboard.isTyping && !isWide}
            side={editorSide.side}
            onChangeTitle={store.setTitle}
            onSelectSide={editorSide.selectSide}
            onSwapSides={screen.swapSides}
          />
        )}
        <TextCard
          editorSide={editorSide}
          isMinimal={keyboard.isMinimal}
          onGoToLine={() => screen.openSheet('goToLine')}
          onFocusChange={keyboard.setIsTextFocused}
          toolbar={
            <TextToolbar
              isEmpty={editorSide.metrics.byteCount === 0}
              isImporting={screen.isImporting}
              onImport={screen.importFile}
              onPaste={screen.pasteText}
              onClear={screen.clearText}
            />
          }
        />
      </ScrollView>

      <EditorBanners
        hasSaveFailed={draft.saveStatus === 'failed'}
        violations={screen.violations}
        problem={screen.problem}
        onRetrySave={store.flush}
        onShowLine={editorSide.showLine}
        onDismissProblem={screen.dismissProblem}
      />
      {!keyboard.isMinimal && (
        <ActionBar>
          <OptionsButton options={draft} onPress={() => screen.openSheet('options')} />
          <Button
            label={t('editor.compare')}
            isDisabled={screen.violations.length > 0}
            isBusy={compareTask.isRunning}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={screen.compare}
            style={isWide ? styles.wideCompareButton : styles.compareButton}
          />
        </ActionBar>
      )}
    </ScreenLayout>
  );
}

function EditorSheet({ screen }: { screen: EditorScreenState }): ReactNode {
  const { t } = useTranslation();
  const { store, editorSide, compareTask } = screen;

  if (compareTask.progress !== null) {
    return (
      <ProgressSheet
        title={t('comparison.running')}
        fraction={compareTask.progress}
        onCancel={compareTask.cancel}
      />
    );
  }
  switch (screen.sheet) {
    case 'options':
      return (
        <BottomSheet title={t('options.title')} onClose={screen.closeSheet}>
          <OptionsForm options={screen.draft} onChange={store.setOptions} />
          <AppText variant="small" color="mutedText">
            {t('options.footnote')}
          </AppText>
        </BottomSheet>
      );
    case 'goToLine':
      return (
        <GoToLineSheet
          lineCount={editorSide.metrics.lineCount}
          onGo={screen.goToLine}
          onClose={screen.closeSheet}
        />
      );
    case 'menu':
      return (
        <EditorMenuSheet
          title={store.getTitle()}
          side={editorSide.side}
          isSideEmpty={editorSide.metrics.byteCount === 0}
          snapshots={screen.snapshots}
          onCopy={screen.copyText}
          onShare={screen.shareText}
          onStartNextRound={screen.startNextRound}
          onOpenSnapshot={screen.openSnapshot}
          onClose={screen.closeSheet}
        />
      );
  }
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  compareButton: { flexGrow: 1 },
  wideCompareButton: { minWidth: 240 },
});
