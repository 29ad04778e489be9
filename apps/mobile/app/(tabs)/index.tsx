import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/common/Button';
import { IconButton } from '../../src/components/common/IconButton';
import { StatusPage } from '../../src/components/common/StatusMessage';
import { ComparisonCardContent } from '../../src/components/comparison/ComparisonCardContent';
import { DiffIllustration } from '../../src/components/records/DiffIllustration';
import { RecordList } from '../../src/components/records/RecordList';
import { RecordListLayout } from '../../src/components/records/RecordListLayout';
import { useLibraryScreen } from '../../src/hooks/screens/useLibraryScreen';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, radius, space } from '../../src/theme/metrics';

export { RenderErrorScreen as ErrorBoundary } from '../../src/components/common/RenderErrorScreen';

export default function LibraryRoute(): ReactNode {
  const { t } = useTranslation();
  const screen = useLibraryScreen();
  return (
    <RecordListLayout
      title={t('library.title')}
      searchPlaceholder={t('library.searchPlaceholder')}
      list={screen.list}
      actions={
        <>
          <IconButton
            icon="settings-outline"
            size={24}
            label={t('settings.title')}
            onPress={screen.openSettings}
          />
          <Button
            icon="add"
            label={t('library.new')}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={screen.createComparison}
            style={styles.newButton}
          />
        </>
      }
    >
      <RecordList
        list={screen.list}
        renderContent={(item) => (
          <ComparisonCardContent item={item} nowMs={screen.list.loadedAtMs} />
        )}
        onOpen={screen.openComparison}
        onDelete={screen.deleteComparison}
        emptyPage={
          <StatusPage
            illustration={<DiffIllustration />}
            title={t('library.empty.title')}
            hint={t('library.empty.hint')}
          >
            <Button icon="add" label={t('library.new')} onPress={screen.createComparison} />
          </StatusPage>
        }
      />
    </RecordListLayout>
  );
}

const styles = StyleSheet.create({
  newButton: { minHeight: MIN_TARGET_SIZE, paddingRight: space.lg, borderRadius: radius.pill },
});
