import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from './theme';
import { Touchable } from './Touchable';

// The header does not scroll, so larger text in it would leave little of the screen to the content.
const MAX_FONT_SCALE = 1.15;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The title size of a tab's root screen. */
  isLarge?: boolean;
  onBack?: () => void;
  onTitlePress?: () => void;
  leading?: ReactNode;
  /** HeaderButton elements. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, isLarge, onBack, onTitlePress, leading, actions }: HeaderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const titles = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text
            role="heading"
            variant={isLarge ? 'tabTitle' : 'section'}
            color="onPrimary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {onTitlePress && <Icon name="expand" size={18} color="onPrimary" />}
        </View>
        {subtitle ? (
          <Text variant="caption" color="onHeaderSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={{ backgroundColor: colors.header, paddingTop: insets.top }}>
      <View style={[styles.bar, !onBack && styles.barWithoutBack, !actions && styles.barWithoutActions]}>
        {onBack && <HeaderButton icon="back" label={t('common.back')} onPress={onBack} />}
        {onTitlePress ? (
          <Touchable onPress={onTitlePress} style={styles.titles}>
            {titles}
          </Touchable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions}
      </View>
    </View>
  );
}

export function HeaderButton(props: IconButtonProps) {
  return <IconButton color="onPrimary" {...props} />;
}

const styles = StyleSheet.create({
  // A large title with a subtitle just fits the minimum height, so the height is the same on every tab.
  bar: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  barWithoutBack: { paddingLeft: spacing.md },
  barWithoutActions: { paddingRight: spacing.md },
  titles: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
