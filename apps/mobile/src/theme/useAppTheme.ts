import { createContext, type Context } from 'react';

import { useRequiredContext } from '../providers/useRequiredContext';
import type { Colors, ColorScheme } from './colors';
import type { DocumentTextStyle } from './metrics';

export interface AppTheme {
  scheme: ColorScheme;
  colors: Colors;
  documentText: DocumentTextStyle;
}

export const AppThemeContext: Context<AppTheme | null> = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
  return useRequiredContext(AppThemeContext, 'AppThemeProvider');
}
