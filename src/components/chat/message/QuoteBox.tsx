import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Quote } from '@/domain/chat/messages';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { getAuthorName } from './authorName';

interface QuoteBoxProps {
  quote: Quote;
  /** Whether the box is inside the user's own bubble. */
  isOwn?: boolean;
  onJump: (messageId: string) => void;
}

export function QuoteBox({ quote, isOwn, onJump }: QuoteBoxProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const accent = isOwn ? 'onPrimary' : 'info';
  const backgroundColor = isOwn ? colors.primaryInset : colors.inset;
  return (
    <Touchable
      onPress={() => onJump(quote.messageId)}
      style={[styles.box, { backgroundColor, borderColor: colors[accent] }]}
    >
      <Text variant="label" color={accent} numberOfLines={1}>
        {getAuthorName(quote.authorName)}
      </Text>
      <Text variant="caption" color={isOwn ? 'onPrimary' : 'text'} numberOfLines={1}>
        {(quote.text ?? t('chat.deletedMessage')) || t('documents.document')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderRadius: radius.badge,
  },
});
