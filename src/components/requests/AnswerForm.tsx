import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import { type FileSource, isImage, type LocalFile } from '@/domain/files';
import { getRequestPath } from '@/domain/paths';
import type { DocumentRequestDetails } from '@/generated';
import { useIsOnline } from '@/net/connectivity';
import { useSendMessage } from '@/state/chat/hooks';
import { useCurrentCompany } from '@/state/companies';
import { Card } from '@/ui/Card';
import { showSuccess } from '@/ui/feedback';
import { buildOptionalTextSchema } from '@/ui/form/schemas';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';

import { AnswerFiles } from './AnswerFiles';
import { RequestFiles, RequestSummary } from './RequestSummary';

const MAX_COMMENT_LENGTH = 1000;

const answerSchema = z.object({
  files: z.array(z.custom<LocalFile>()),
  mergePhotos: z.boolean(),
  comment: buildOptionalTextSchema(MAX_COMMENT_LENGTH),
});

export function AnswerForm({ request }: { request: DocumentRequestDetails }) {
  const { t } = useTranslation();
  const { source } = useLocalSearchParams<{ source?: FileSource }>();
  const company = useCurrentCompany();
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage();
  const form = useForm({
    resolver: zodResolver(answerSchema),
    defaultValues: { files: [], mergePhotos: true, comment: '' },
  });
  const { value: files, onChange: setFiles } = useController({ control: form.control, name: 'files' }).field;

  const sendAnswer = async ({ comment, ...answer }: z.output<typeof answerSchema>) => {
    const body = `${request.title}\n${comment}`.trim();
    await sendMessage({ ...answer, body, companyId: request.companyId, documentRequestId: request.id });
    showSuccess(t(isOnline ? 'requests.answer.sending' : 'requests.queuedHint'));
    goBack();
  };

  return (
    <FormScreen
      title={t('requests.request')}
      subtitle={company.name}
      offlineText={t('requests.answer.offline')}
      form={form}
      submitLabel={t('requests.answer.submit')}
      isSubmitDisabled={files.length === 0}
      onSubmit={sendAnswer}
    >
      <RequestSummary request={request} />
      <Card title={t('requests.answer.title')}>
        <AnswerFiles screenPath={getRequestPath(request)} files={files} initialSource={source} onChange={setFiles} />
        {files.filter((file) => isImage(file.mime)).length > 1 && (
          <SwitchField
            form={form}
            name="mergePhotos"
            label={t('requests.answer.merge')}
            hint={t('requests.answer.mergeHint')}
          />
        )}
        {files.length > 0 && <TextField form={form} name="comment" label={t('requests.form.comment')} />}
      </Card>
      <RequestFiles request={request} />
    </FormScreen>
  );
}
