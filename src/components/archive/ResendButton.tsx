import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getResendPath } from '@/domain/paths';
import { hasPermission } from '@/domain/permissions';
import type { AttachmentResponse } from '@/generated';
import { translateCode } from '@/i18n';
import { useOutboxEntries } from '@/state/chat/hooks';
import { useCurrentCompany } from '@/state/companies';
import { cacheAttachment } from '@/state/documents';
import { Button, type ButtonProps } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { spacing } from '@/ui/theme';

interface ResendButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  attachment: AttachmentResponse;
}

/** The client's action on a returned document, with the state of a replacement that is still in the outbox. */
export function ResendButton({ attachment, variant, style }: ResendButtonProps) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const queryClient = useQueryClient();
  const entry = useOutboxEntries(company.id).findLast(({ request }) => request.replacesAttachmentId === attachment.id);
  const isQueued = entry?.error === null;
  const openForm = () => {
    cacheAttachment(queryClient, attachment);
    router.push(getResendPath(attachment));
  };

  if (hasPermission(company, 'team') || company.state !== 'active') return null;
  return (
    <View style={[{ gap: spacing.sm }, style]}>
      {entry?.error && <ErrorText>{translateCode('errors', entry.error.code, entry.error.values)}</ErrorText>}
      <Button
        variant={variant}
        icon={isQueued ? 'clock' : 'camera'}
        label={t(isQueued ? 'documents.actions.resending' : 'documents.actions.resend')}
        disabled={isQueued}
        onPress={openForm}
      />
    </View>
  );
}
