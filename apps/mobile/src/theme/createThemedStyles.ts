import { StyleSheet } from 'react-native';

import { useAppTheme, type AppTheme } from './useAppTheme';

/** Returns a hook that builds the style sheet once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();

  function getStyles(theme: AppTheme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
