import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '@/domain/names';
import type { OpenedAttachment } from '@/state/documents';
import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

/** What the reviewer should know besides the file: an earlier review, a duplicate and the sender's message. */
export function ReviewBanners({ attachment }: { attachment: OpenedAttachment }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { reviewState, returnReason, duplicateOfId, messageBody, sender } = attachment;
  return (
    <>
      {reviewState === 'accepted' && <Banner isFullWidth tone="success" text={t('documents.statuses.accepted')} />}
      {returnReason !== null && (
        <Banner isFullWidth tone="error" text={t('documents.returnedWithReason', { reason: returnReason })} />
      )}
      {duplicateOfId !== null && <Banner isFullWidth tone="warning" text={t('documents.review.duplicateWarning')} />}
      {messageBody ? (
        <View style={[styles.message, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
          <Text numberOfLines={2}>
            {sender?.displayName ? <Text color="textSecondary">{`${getFirstName(sender.displayName)}: `}</Text> : null}
            {messageBody}
          </Text>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderBottomWidth: 1 },
});
