import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getColors } from '../theme/colors';
import { getDocumentTextStyle } from '../theme/metrics';
import { AppThemeContext, type AppTheme } from '../theme/useAppTheme';
import { useDependencies } from './DependenciesProvider';
import { useSettings } from './SettingsProvider';

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setSystemAppearance } = useDependencies();
  const { appearance, diffPalette, textSize, textFont } = useSettings().settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  const theme = useMemo<AppTheme>(
    () => ({
      scheme,
      colors: getColors(scheme, diffPalette),
      documentText: getDocumentTextStyle(textSize, textFont),
    }),
    [scheme, diffPalette, textSize, textFont],
  );

  const backgroundColor = theme.colors.background;
  useEffect(() => {
    setSystemAppearance(appearance, backgroundColor);
  }, [setSystemAppearance, appearance, backgroundColor]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppThemeContext>
  );
}
