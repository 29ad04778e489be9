import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { NavigationBar } from '../src/components/common/NavigationBar';
import { ScreenLayout } from '../src/components/common/ScreenLayout';
import { LicenseCard } from '../src/components/settings/LicenseCard';
import { loadLicenses } from '../src/licenses/loadLicenses';
import { goBack } from '../src/navigation/routes';
import { space } from '../src/theme/metrics';
import { FORM_COLUMN } from '../src/theme/surfaces';

export { RenderErrorScreen as ErrorBoundary } from '../src/components/common/RenderErrorScreen';

export default function LicensesRoute(): ReactNode {
  const { t } = useTranslation();
  const [licenses] = useState(loadLicenses);
  return (
    <ScreenLayout>
      <NavigationBar title={t('settings.licenses')} onBack={goBack} />
      <FlatList
        data={licenses}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={({ item }) => <LicenseCard license={item} />}
        contentContainerStyle={styles.content}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { ...FORM_COLUMN, gap: space.sm } });
