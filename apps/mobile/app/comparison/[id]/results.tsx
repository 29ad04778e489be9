import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../src/components/common/ActionBar';
import { Button } from '../../../src/components/common/Button';
import { IconButton } from '../../../src/components/common/IconButton';
import { NavigationBar } from '../../../src/components/common/NavigationBar';
import { ScreenLayout } from '../../../src/components/common/ScreenLayout';
import { StatusPage } from '../../../src/components/common/StatusMessage';
import { ChangeStepper } from '../../../src/components/diff/ChangeStepper';
import { DiffView } from '../../../src/components/diff/DiffView';
import { DiffViewerSheet } from '../../../src/components/diff/DiffViewerSheet';
import { FindBar, FindStepper } from '../../../src/components/diff/FindBar';
import { SummaryCard } from '../../../src/components/diff/SummaryCard';
import { SummaryCounts } from '../../../src/components/diff/SummaryCounts';
import { FreezeSheet } from '../../../src/components/snapshot/FreezeSheet';
import { useResultsScreen } from '../../../src/hooks/screens/useResultsScreen';
import { useScreenSize } from '../../../src/hooks/useScreenSize';
import { goBack, returnToEditor } from '../../../src/navigation/routes';
import { useReceivedRun, type ActiveRun } from '../../../src/providers/ComparisonRunProvider';
import { MAX_BAR_FONT_SCALE, space } from '../../../src/theme/metrics';

export { RenderErrorScreen as ErrorBoundary } from '../../../src/components/common/RenderErrorScreen';

export default function ResultsRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const activeRun = useReceivedRun();
  if (activeRun?.run.comparisonId === id) return <Results activeRun={activeRun} />;
  return (
    <ScreenLayout>
      <NavigationBar title={t('results.title')} onBack={goBack} />
      <StatusPage
        icon="git-compare-outline"
        title={t('results.missing.title')}
        hint={t('results.missing.hint')}
      >
        <Button label={t('results.backToEdit')} onPress={() => returnToEditor(id)} />
      </StatusPage>
    </ScreenLayout>
  );
}

function Results({ activeRun }: { activeRun: ActiveRun }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow, isWide, isShort } = useScreenSize();
  const screen = useResultsScreen(activeRun);
  const { viewer, freezeStep } = screen;

  const sheet =
    freezeStep === 'closed' ? (
      viewer.sheet && <DiffViewerSheet viewer={viewer} onEditLine={screen.editLine} />
    ) : (
      <FreezeSheet
        note={screen.note}
        isSaving={freezeStep === 'saving'}
        hasFailed={freezeStep === 'failed'}
        onChangeNote={screen.changeNote}
        onFreeze={screen.freeze}
        onClose={screen.closeFreezeSheet}
      />
    );

  return (
    <ScreenLayout sheet={sheet}>
      {viewer.find.isOpen ? (
        <FindBar find={viewer.find} />
      ) : (
        <NavigationBar
          title={t('results.title')}
          backLabel={t('results.backToEdit')}
          onBack={screen.backToEdit}
        >
          <IconButton
            icon="search-outline"
            label={t('diff.find.open')}
            onPress={viewer.find.open}
          />
          <IconButton
            icon="options-outline"
            label={t('viewOptions.title')}
            onPress={viewer.openViewOptions}
          />
        </NavigationBar>
      )}

      <DiffView
        viewer={viewer}
        isHeaderInline={isWide}
        header={
          // Find needs the height that the keyboard leaves.
          !viewer.find.isOpen && (
            <View style={[styles.summary, isWide && styles.inlineSummary]}>
              <SummaryCard
                summary={activeRun.run.summary}
                annotations={viewer.analysis.annotations}
              />
            </View>
          )
        }
      />

      {viewer.find.isOpen ? (
        <FindStepper find={viewer.find} />
      ) : (
        <ActionBar>
          <ChangeStepper changes={viewer.changes} />
          {isWide && isShort && (
            // In landscape the summary card scrolls away with the header.
            <View style={styles.counts}>
              <SummaryCounts summary={activeRun.run.summary} />
            </View>
          )}
          <Button
            icon={isNarrow ? undefined : 'snow-outline'}
            label={t('freeze.action')}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={screen.openFreezeSheet}
            style={isWide ? styles.wideFreezeButton : styles.freezeButton}
          />
        </ActionBar>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: space.lg },
  inlineSummary: { paddingRight: 0 },
  counts: { justifyContent: 'center' },
  freezeButton: { flex: 1, minWidth: 96, paddingHorizontal: space.sm },
  wideFreezeButton: { paddingHorizontal: space.xl },
});
