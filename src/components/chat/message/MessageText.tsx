import { StyleSheet } from 'react-native';

import { splitLinks } from '@/domain/chat/links';
import { openUrl } from '@/ui/systemActions';
import { Text } from '@/ui/Text';

export function MessageText({ text, isOwn }: { text: string; isOwn: boolean }) {
  if (text === '') return null;
  return (
    <Text variant="message" color={isOwn ? 'onPrimary' : 'text'}>
      {splitLinks(text).map(({ text: partText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            variant="message"
            color={isOwn ? 'onPrimary' : 'info'}
            style={styles.link}
            onPress={() => openUrl(url)}
          >
            {partText}
          </Text>
        ) : (
          partText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
