import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROLE_TONES } from '@/components/common/roleTones';
import { UserAvatar } from '@/components/common/UserAvatar';
import type { MessageResponse } from '@/generated';
import { Badge } from '@/ui/Badge';
import { IconBox } from '@/ui/IconBox';
import { Text } from '@/ui/Text';
import { fontFamilies, radius, spacing } from '@/ui/theme';

import { getAuthorName } from './authorName';
import { AVATAR_SIZE } from './Bubble';

export function AuthorLine({ message: { kind, author, authorRole } }: { message: MessageResponse }) {
  const { t } = useTranslation();
  const isBot = kind === 'bot';
  return (
    <View style={styles.line}>
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {getAuthorName(isBot ? null : author?.displayName)}
      </Text>
      {isBot && <Badge tone="info" label={t('chat.bot')} />}
      {!isBot && authorRole && <Badge tone={ROLE_TONES[authorRole]} label={t(`common.roles.${authorRole}`)} />}
    </View>
  );
}

export function AuthorAvatar({ message, size = AVATAR_SIZE }: { message: MessageResponse; size?: number }) {
  if (message.author && message.kind !== 'bot') {
    return <UserAvatar user={message.author} role={message.authorRole} size={size} />;
  }
  return (
    <View style={styles.botAvatar}>
      <IconBox icon="bot" size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1, fontFamily: fontFamilies.bold },
  botAvatar: { borderRadius: radius.pill, overflow: 'hidden' },
});
