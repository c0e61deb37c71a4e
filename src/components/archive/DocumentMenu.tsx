import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getDocumentPath, getMessagePath } from '@/domain/paths';
import type { AttachmentResponse } from '@/generated';
import { useRemoveAttachment } from '@/state/documents';
import { useProfile } from '@/state/profile';
import { ActionSheet } from '@/ui/ActionSheet';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showSuccess } from '@/ui/feedback';
import { HeaderButton } from '@/ui/Header';
import { useSheet } from '@/ui/useSheet';

interface DocumentMenuProps {
  attachment: AttachmentResponse;
  /** `dismissTo` where the company's tabs are already under this screen. */
  chatNavigation: 'push' | 'dismissTo';
  onRemoved: () => void;
}

export function DocumentMenu({ attachment, chatNavigation, onRemoved }: DocumentMenuProps) {
  const { t } = useTranslation();
  const { staff } = useProfile();
  const menuSheet = useSheet();
  const removalSheet = useSheet();
  const removal = useRemoveAttachment(attachment);
  const { companyId, messageId, duplicateOfId } = attachment;

  const removeFile = () =>
    removal.mutate(undefined, {
      onSuccess: () => {
        showSuccess(t('documents.removal.done'));
        onRemoved();
      },
    });

  return (
    <>
      <HeaderButton
        icon="more"
        label={t('documents.actions.more')}
        disabled={removal.isPending}
        onPress={menuSheet.open}
      />
      <ActionSheet
        sheet={menuSheet}
        title={attachment.fileName}
        actions={[
          {
            icon: 'chat',
            title: t('documents.actions.showInChat'),
            onPress: () => router[chatNavigation](getMessagePath(companyId, messageId)),
          },
          duplicateOfId !== null && {
            icon: 'copy',
            title: t('documents.actions.openOriginal'),
            onPress: () => router.push(getDocumentPath({ companyId, id: duplicateOfId })),
          },
          staff && {
            icon: 'delete',
            title: t('documents.actions.remove'),
            isDestructive: true,
            onPress: removalSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={removalSheet}
        title={t('documents.removal.title')}
        subtitle={t('documents.removal.message')}
        confirmLabel={t('documents.removal.confirm')}
        isDestructive
        onConfirm={removeFile}
      />
    </>
  );
}
