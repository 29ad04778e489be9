import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TEXT_FIELDS } from '@lineproof/shared/types/diff';
import type { Snapshot } from '@lineproof/shared/types/records';

import { IconButton } from '../../src/components/common/IconButton';
import { NavigationBar } from '../../src/components/common/NavigationBar';
import { ProgressSheet } from '../../src/components/common/ProgressSheet';
import { RecordLoader } from '../../src/components/common/RecordLoader';
import { ScreenLayout } from '../../src/components/common/ScreenLayout';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { StatusMessage } from '../../src/components/common/StatusMessage';
import {
  FLOATING_STEPPER_CLEARANCE,
  FloatingChangeStepper,
} from '../../src/components/diff/ChangeStepper';
import { DiffView } from '../../src/components/diff/DiffView';
import { DiffViewerSheet } from '../../src/components/diff/DiffViewerSheet';
import { FindBar, FindStepper } from '../../src/components/diff/FindBar';
import { SummaryCard } from '../../src/components/diff/SummaryCard';
import { ExportButtons } from '../../src/components/snapshot/ExportButtons';
import { FrozenTextView } from '../../src/components/snapshot/FrozenTextView';
import { IntegrityCard } from '../../src/components/snapshot/IntegrityCard';
import { SnapshotMenuSheet } from '../../src/components/snapshot/SnapshotMenuSheet';
import {
  useSnapshotScreen,
  type SnapshotScreenState,
  type SnapshotTab,
} from '../../src/hooks/screens/useSnapshotScreen';
import { useRouteRecord } from '../../src/hooks/useRouteRecord';
import { useScreenSize } from '../../src/hooks/useScreenSize';
import { goBack } from '../../src/navigation/routes';
import { useRepositories } from '../../src/providers/RepositoriesProvider';
import { space } from '../../src/theme/metrics';

export { RenderErrorScreen as ErrorBoundary } from '../../src/components/common/RenderErrorScreen';

const TABS: SnapshotTab[] = ['diff', 'source', 'revised'];

export default function SnapshotRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      record={useRouteRecord(useRepositories().snapshots)}
      heading={t('snapshot.heading')}
      missingMessage={{ title: t('snapshot.missing.title'), hint: t('snapshot.missing.hint') }}
    >
      {(snapshot) => <SnapshotDetail snapshot={snapshot} />}
    </RecordLoader>
  );
}

function SnapshotDetail({ snapshot }: { snapshot: Snapshot }): ReactNode {
  const { t } = useTranslation();
  const screen = useSnapshotScreen(snapshot);
  const { viewer, exportTask } = screen;
  const hasSheet = screen.isMenuOpen || viewer.sheet !== null || exportTask.progress !== null;

  return (
    <ScreenLayout sheet={hasSheet && <SnapshotSheet screen={screen} />}>
      {viewer.find.isOpen ? (
        <FindBar find={viewer.find} />
      ) : (
        <NavigationBar title={snapshot.title} onBack={goBack}>
          <IconButton
            icon="search-outline"
            label={t('diff.find.open')}
            isDisabled={screen.tab !== 'diff' || !screen.isDiffReadable}
            onPress={viewer.find.open}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreActions')}
            onPress={screen.openMenu}
          />
          <IconButton
            icon="trash-outline"
            color="dangerText"
            label={t('common.delete')}
            onPress={screen.deleteSnapshot}
          />
        </NavigationBar>
      )}
      <View style={styles.fill}>
        <SnapshotContent screen={screen} />
      </View>
      {viewer.find.isOpen ? (
        <FindStepper find={viewer.find} />
      ) : (
        <ExportButtons
          primaryFormat={screen.primaryFormat}
          runningKind={screen.runningExportKind}
          onExport={screen.exportFile}
        />
      )}
    </ScreenLayout>
  );
}

function SnapshotContent({ screen }: { screen: SnapshotScreenState }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenSize();
  const { snapshot, viewer, summary, tab } = screen;

  const tabs = (
    <SegmentedControl
      segmentRole="tab"
      values={TABS}
      selectedValue={tab}
      getLabel={(value) => t(value === 'diff' ? 'snapshot.tabs.diff' : `sides.${value}`)}
      onSelect={screen.selectTab}
    />
  );
  const header = (
    <View style={[styles.header, isWide && styles.wideHeader, tab !== 'diff' && styles.textHeader]}>
      <View style={isWide && styles.fill}>
        <IntegrityCard snapshot={snapshot} status={screen.status} onCopyHash={screen.copyHash} />
      </View>
      <View style={[styles.summaryAndTabs, isWide && styles.fill]}>
        {summary && <SummaryCard summary={summary} annotations={viewer.analysis.annotations} />}
        {tabs}
      </View>
    </View>
  );

  if (tab !== 'diff') {
    const text = snapshot[TEXT_FIELDS[tab]];
    return <FrozenTextView key={tab} text={text} header={header} stickyBar={tabs} />;
  }
  if (!screen.isDiffReadable) {
    return (
      <ScrollView>
        {header}
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('snapshot.diffUnreadable.title')}
          hint={t('snapshot.diffUnreadable.hint')}
        />
      </ScrollView>
    );
  }
  // The stepper would cover the header's controls until diff lines have scrolled into view.
  const { startIndex, endIndex } = viewer.rowWindow.visibleRange;
  const showsStepper = !viewer.find.isOpen && (startIndex >= 0 || endIndex > 1);
  return (
    <>
      <DiffView viewer={viewer} header={header} bottomPadding={FLOATING_STEPPER_CLEARANCE} />
      {showsStepper && <FloatingChangeStepper changes={viewer.changes} />}
    </>
  );
}

function SnapshotSheet({ screen }: { screen: SnapshotScreenState }): ReactNode {
  const { t } = useTranslation();
  const { exportTask } = screen;
  if (exportTask.progress !== null) {
    return (
      <ProgressSheet
        title={t('snapshot.exporting')}
        fraction={exportTask.progress}
        onCancel={exportTask.cancel}
      />
    );
  }
  if (!screen.isMenuOpen) return <DiffViewerSheet viewer={screen.viewer} />;
  return (
    <SnapshotMenuSheet
      title={screen.snapshot.title}
      onExport={screen.exportFile}
      onOpenComparison={screen.openComparison}
      onCreateComparison={screen.createComparison}
      onOpenViewOptions={screen.openViewOptions}
      onClose={screen.closeMenu}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.md, paddingHorizontal: space.lg },
  wideHeader: { flexDirection: 'row' },
  textHeader: { paddingBottom: space.md },
  summaryAndTabs: { gap: space.md },
});
