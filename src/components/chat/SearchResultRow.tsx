import { router } from 'expo-router';

import { getMessagePath } from '@/domain/paths';
import type { MessageResponse } from '@/generated';
import { formatDay } from '@/i18n/format';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { AuthorAvatar } from './message/Author';
import { getAuthorName } from './message/authorName';

export function SearchResultRow({ message }: { message: MessageResponse }) {
  const fileNames = message.attachments.map(({ fileName }) => fileName).join(', ');
  return (
    <Row
      leading={<AuthorAvatar message={message} size={44} />}
      title={getAuthorName(message.author?.displayName)}
      subtitle={formatDay(message.createdAt)}
      onPress={() => router.dismissTo(getMessagePath(message.companyId, message.id))}
    >
      {message.body !== '' && <Text numberOfLines={4}>{message.body}</Text>}
      {fileNames !== '' && (
        <Text variant="caption" color="info" numberOfLines={2}>
          {fileNames}
        </Text>
      )}
    </Row>
  );
}
