import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { TabBar, type TabBarProps } from '@/ui/TabBar';
import { useColors } from '@/ui/theme';

/** Screens draw their own headers. */
export function AppStack({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
      {children}
    </Stack>
  );
}

interface AppTabsProps extends Pick<TabBarProps, 'tabs' | 'centerButton'> {
  /** The tab whose content ends in a surface, which then continues behind the bar's rounded corners. */
  surfaceTabName?: string;
}

export function AppTabs({ surfaceTabName, ...barProps }: AppTabsProps) {
  const colors = useColors();
  return (
    <Tabs
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
      tabBar={({ state, navigation }) => {
        const activeName = state.routes[state.index]?.name;
        return (
          <View style={{ backgroundColor: activeName === surfaceTabName ? colors.surface : colors.background }}>
            <TabBar {...barProps} activeName={activeName} onSelect={(name) => navigation.navigate(name)} />
          </View>
        );
      }}
    >
      {barProps.tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
