import Constants from 'expo-constants';
import { useCallback } from 'react';

import type { ComparisonOptions } from '@lineproof/shared/types/diff';
import type { StorageUsage } from '@lineproof/shared/types/repositories';
import type { Appearance } from '@lineproof/shared/types/settings';

import { openLicenses } from '../../navigation/routes';
import { useRepositories } from '../../providers/RepositoriesProvider';
import { useSettings } from '../../providers/SettingsProvider';
import { useActionLock } from '../useActionLock';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';

interface SettingsRouteState {
  defaultOptions: ComparisonOptions;
  appearance: Appearance;
  storageUsage: AsyncValue<StorageUsage>;
  version: string | undefined;
  changeDefaultOptions(changes: Partial<ComparisonOptions>): void;
  changeAppearance(appearance: Appearance): void;
  openLicenses(): void;
}

export function useSettingsRoute(): SettingsRouteState {
  const repositories = useRepositories();
  const { settings, updateSetting } = useSettings();
  const runExclusive = useActionLock();

  return {
    defaultOptions: {
      caseMode: settings.defaultCaseMode,
      whitespaceMode: settings.defaultWhitespaceMode,
    },
    appearance: settings.appearance,
    storageUsage: useAsyncValue(useCallback(() => repositories.getStorageUsage(), [repositories])),
    version: Constants.expoConfig?.version,
    changeDefaultOptions({ caseMode, whitespaceMode }) {
      if (caseMode) void updateSetting('defaultCaseMode', caseMode);
      if (whitespaceMode) void updateSetting('defaultWhitespaceMode', whitespaceMode);
    },
    changeAppearance: (appearance) => updateSetting('appearance', appearance),
    openLicenses: () => runExclusive(openLicenses),
  };
}
