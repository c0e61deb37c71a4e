import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileSourceSheet } from '@/components/files/FileSourceSheet';
import { useFilePicker } from '@/components/files/useFilePicker';
import { hasPermission } from '@/domain/permissions';
import type { AttachmentResponse } from '@/generated';
import { translateCode } from '@/i18n';
import { useOutboxEntries, useSendMessage } from '@/state/chat/hooks';
import { useCurrentCompany } from '@/state/companies';
import { Button, type ButtonProps } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface ResendButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  attachment: AttachmentResponse;
}

/** Lets a client send another file in place of a returned one. Several photos become one PDF. */
export function ResendButton({ attachment, variant, style }: ResendButtonProps) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const sendMessage = useSendMessage();
  const queuedEntry = useOutboxEntries(company.id).findLast(
    ({ request }) => request.replacesAttachmentId === attachment.id,
  );
  const picker = useFilePicker({
    onPick: (files) =>
      sendMessage({
        companyId: company.id,
        files,
        mergePhotos: true,
        replacesAttachmentId: attachment.id,
        isConfidential: attachment.isConfidential,
      }),
  });
  const isQueued = queuedEntry?.error === null;

  if (hasPermission(company, 'team') || company.state !== 'active') return null;
  return (
    <View style={[{ gap: spacing.sm }, style]}>
      {queuedEntry?.error && (
        <Text role="alert" variant="caption" color="error">
          {translateCode('errors', queuedEntry.error.code, queuedEntry.error.values)}
        </Text>
      )}
      <Button
        variant={variant}
        icon={isQueued ? 'clock' : 'camera'}
        label={t(isQueued ? 'documents.actions.resending' : 'documents.actions.resend')}
        disabled={isQueued}
        isLoading={picker.isPreparing}
        onPress={picker.open}
      />
      <FileSourceSheet picker={picker} />
    </View>
  );
}
