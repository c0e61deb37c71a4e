import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { fontFamilies, radius, spacing, useColors } from './theme';
import { Touchable } from './Touchable';
import { useIsSingleColumn } from './useIsNarrow';

/** Without the bottom safe area. */
const TAB_BAR_HEIGHT = 58;

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

export interface TabBarProps {
  tabs: Tab[];
  activeName: string | undefined;
  onSelect: (name: string) => void;
  centerButton?: ReactNode;
}

export function TabBar({ tabs, activeName, onSelect, centerButton }: TabBarProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The line separates the bar from a card of the same color that scrolls under it.
  const themedStyle = { backgroundColor: colors.surface, boxShadow: `0 -1px 0 ${colors.divider}` };
  return (
    <View role="navigation" style={[styles.bar, themedStyle, { paddingBottom: insets.bottom }]}>
      {tabs.map((tab, index) => (
        <Fragment key={tab.name}>
          {index === tabs.length / 2 && centerButton ? <View style={styles.tab}>{centerButton}</View> : null}
          <TabButton tab={tab} isActive={tab.name === activeName} onPress={() => onSelect(tab.name)} />
        </Fragment>
      ))}
    </View>
  );
}

function TabButton({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress: () => void }) {
  const { label, icon, badgeCount = 0 } = tab;
  const maxFontScale = useIsSingleColumn() ? 1 : 1.1;
  const color = isActive ? 'info' : 'textSecondary';
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={24} color={color} isFilled={isActive} />
      <Text variant="small" color={color} maxFontSizeMultiplier={maxFontScale} style={isActive && styles.activeLabel}>
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={badgeCount} background="alertFill" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.sheet,
  },
  activeLabel: { fontFamily: fontFamilies.medium },
  badge: { position: 'absolute', top: spacing.xxs, left: '55%' },
});
