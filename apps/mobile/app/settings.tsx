import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { APPEARANCES } from '@lineproof/shared/types/settings';

import { AppText } from '../src/components/common/AppText';
import { Icon } from '../src/components/common/Icon';
import { ListRow } from '../src/components/common/ListRow';
import { NavigationBar } from '../src/components/common/NavigationBar';
import { RowGroup } from '../src/components/common/RowGroup';
import { ScreenLayout } from '../src/components/common/ScreenLayout';
import { SegmentedControl } from '../src/components/common/SegmentedControl';
import { OptionsForm } from '../src/components/comparison/OptionsForm';
import { SettingsGroup } from '../src/components/settings/SettingsGroup';
import { StorageRows } from '../src/components/settings/StorageRows';
import { ViewOptionsForm } from '../src/components/settings/ViewOptionsForm';
import { useSettingsRoute } from '../src/hooks/screens/useSettingsRoute';
import { goBack } from '../src/navigation/routes';
import { space } from '../src/theme/metrics';
import { FORM_COLUMN } from '../src/theme/surfaces';

export { RenderErrorScreen as ErrorBoundary } from '../src/components/common/RenderErrorScreen';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const screen = useSettingsRoute();
  return (
    <ScreenLayout>
      <NavigationBar title={t('settings.title')} onBack={goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsGroup title={t('settings.appearance')}>
          <SegmentedControl
            segmentRole="radio"
            values={APPEARANCES}
            selectedValue={screen.appearance}
            getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
            onSelect={screen.changeAppearance}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.newComparisons')}>
          <OptionsForm options={screen.defaultOptions} onChange={screen.changeDefaultOptions} />
        </SettingsGroup>
        <SettingsGroup title={t('viewOptions.title')}>
          <ViewOptionsForm />
        </SettingsGroup>
        <SettingsGroup title={t('settings.storage')}>
          <StorageRows usage={screen.storageUsage} />
        </SettingsGroup>
        <SettingsGroup title={t('settings.privacy')}>
          <AppText color="mutedText">{t('settings.privacyStatement')}</AppText>
        </SettingsGroup>
        <SettingsGroup title={t('settings.about')}>
          <RowGroup>
            <ListRow label={t('settings.licenses')} onPress={screen.openLicenses}>
              <Icon name="chevron-forward" color="mutedText" />
            </ListRow>
            <ListRow label={t('settings.version')}>
              <AppText color="mutedText">{screen.version}</AppText>
            </ListRow>
          </RowGroup>
        </SettingsGroup>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { ...FORM_COLUMN, gap: space.xxl } });
