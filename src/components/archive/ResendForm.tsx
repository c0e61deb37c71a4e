import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import { AnswerFiles } from '@/components/requests/AnswerFiles';
import type { LocalFile } from '@/domain/files';
import { getResendPath } from '@/domain/paths';
import type { AttachmentResponse } from '@/generated';
import { useSendMessage } from '@/state/chat/hooks';
import { Banner } from '@/ui/Banner';
import { Card, RowCard } from '@/ui/Card';
import { playTapHaptic } from '@/ui/feedback';

import { FileRow } from '../files/FileRow';

/** Collects the pages that replace a returned document. Several photos become one PDF. */
export function ResendForm({ attachment }: { attachment: AttachmentResponse }) {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
  const form = useForm<{ files: LocalFile[] }>({ defaultValues: { files: [] } });
  const { value: files, onChange: setFiles } = useController({ control: form.control, name: 'files' }).field;
  const { id, companyId, isConfidential, returnReason } = attachment;

  const sendFiles = async () => {
    await sendMessage({ companyId, isConfidential, files, mergePhotos: true, replacesAttachmentId: id });
    playTapHaptic();
    goBack();
  };

  return (
    <FormScreen
      title={t('documents.resend.title')}
      offlineText={t('requests.answer.offline')}
      form={form}
      submitLabel={t('documents.resend.submit')}
      isSubmitDisabled={files.length === 0}
      onSubmit={sendFiles}
    >
      <RowCard>
        <FileRow media={attachment} />
      </RowCard>
      {returnReason !== null && (
        <Banner tone="error" text={t('documents.returnedWithReason', { reason: returnReason })} />
      )}
      <Card title={t('documents.resend.newFile')}>
        <AnswerFiles
          screenPath={getResendPath(attachment)}
          files={files}
          initialSource={undefined}
          onChange={setFiles}
        />
      </Card>
    </FormScreen>
  );
}
