import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface ScreenLayoutProps {
  /** An open sheet. It covers the screen and hides it from the screen reader. */
  sheet?: ReactNode;
  /** True above the tab bar, which applies the bottom inset itself. */
  isInTabs?: boolean;
}

/** Keeps its children inside the safe area and above the keyboard. */
export function ScreenLayout({
  sheet,
  isInTabs = false,
  children,
}: PropsWithChildren<ScreenLayoutProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
  };
  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View aria-hidden={Boolean(sheet)} collapsable={false} style={[styles.fill, insetStyle]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {sheet}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
}));
