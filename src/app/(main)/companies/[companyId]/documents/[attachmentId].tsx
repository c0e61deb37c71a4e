import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DocumentMenu } from '@/components/archive/DocumentMenu';
import { DocumentPanel } from '@/components/archive/DocumentPanel';
import { getVisibleData, QueryView } from '@/components/common/QueryView';
import { goBack, Screen } from '@/components/common/Screen';
import { describeFile } from '@/components/files/describeFile';
import { FilePreview } from '@/components/files/FilePreview';
import { FileSpinner } from '@/components/files/FileSpinner';
import { ShareButton } from '@/components/files/ShareButton';
import { useCurrentCompany } from '@/state/companies';
import { useAttachment } from '@/state/documents';

export default function DocumentScreen() {
  const { t } = useTranslation();
  const { attachmentId } = useLocalSearchParams<{ attachmentId: string }>();
  const attachmentQuery = useAttachment(useCurrentCompany().id, attachmentId);
  const attachment = getVisibleData(attachmentQuery);
  const actions = attachment && (
    <>
      <ShareButton media={attachment} />
      <DocumentMenu attachment={attachment} chatNavigation="dismissTo" onRemoved={goBack} />
    </>
  );

  return (
    <Screen
      title={attachment?.fileName ?? t('documents.document')}
      subtitle={attachment && describeFile(attachment)}
      actions={actions}
    >
      <QueryView query={attachmentQuery} skeleton={<FileSpinner />}>
        {(loadedAttachment) => (
          <>
            <FilePreview media={loadedAttachment} />
            <DocumentPanel attachment={loadedAttachment} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
