import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { loadSettings, saveSetting } from '@lineproof/shared/services/settings';
import type { Settings } from '@lineproof/shared/types/settings';

import { useDialogs } from '../hooks/useDialogs';
import { useDependencies } from './DependenciesProvider';
import { useRequiredContext } from './useRequiredContext';

export interface SettingsContextValue {
  settings: Settings;
  /** Applies the value at once. A failed write is reported and the value lasts until restart. */
  updateSetting<Key extends keyof Settings>(key: Key, value: Settings[Key]): Promise<void>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

/** Renders its children once the settings have loaded. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { settingsStore } = useDependencies();
  const { showError } = useDialogs();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void loadSettings(settingsStore).then(setSettings);
  }, [settingsStore]);

  const contextValue = useMemo<SettingsContextValue | null>(
    () =>
      settings && {
        settings,
        async updateSetting(key, value) {
          setSettings((current) => current && { ...current, [key]: value });
          await saveSetting(settingsStore, key, value).catch(() => showError('saveFailed'));
        },
      },
    [settings, settingsStore, showError],
  );

  return contextValue && <SettingsContext value={contextValue}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
