import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ResendForm } from '@/components/archive/ResendForm';
import { QueryScreen } from '@/components/common/QueryScreen';
import { useCurrentCompany } from '@/state/companies';
import { useAttachment } from '@/state/documents';

export default function ResendScreen() {
  const { t } = useTranslation();
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  const attachmentQuery = useAttachment(useCurrentCompany().id, attachmentId);
  return (
    <QueryScreen title={t('documents.resend.title')} query={attachmentQuery}>
      {(attachment) => <ResendForm attachment={attachment} />}
    </QueryScreen>
  );
}
