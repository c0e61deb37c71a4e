import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttachmentResponse } from '@/generated';
import { Badge } from '@/ui/Badge';
import { spacing } from '@/ui/theme';

import { DOC_TYPE_TONES } from './docTypes';

/** A wrapping line of the document's type, the given badges and its flags. */
export function DocumentBadges({ attachment, children }: PropsWithChildren<{ attachment: AttachmentResponse }>) {
  const { t } = useTranslation();
  const { docType, duplicateOfId, isConfidential } = attachment;
  return (
    <View style={styles.badges}>
      {docType && <Badge tone={DOC_TYPE_TONES[docType]} label={t(`documents.types.${docType}`)} />}
      {children}
      {duplicateOfId !== null && <Badge tone="warning" icon="copy" label={t('documents.duplicate')} />}
      {isConfidential && <Badge icon="confidential" label={t('documents.confidential')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xxs },
});
