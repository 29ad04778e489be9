import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../src/components/common/Icon';
import { textVariants } from '../../src/theme/metrics';
import { useAppTheme } from '../../src/theme/useAppTheme';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'index', titleKey: 'library.title', icon: 'documents' },
  { name: 'snapshots', titleKey: 'snapshots.title', icon: 'archive' },
] as const;

export default function TabsLayout(): ReactNode {
  const { colors } = useAppTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textVariants.captionStrong,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'accent' : 'mutedText'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
