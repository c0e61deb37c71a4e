import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { describeFile } from '@/components/files/describeFile';
import { FilePreview } from '@/components/files/FilePreview';
import { FileSpinner } from '@/components/files/FileSpinner';
import { ShareButton } from '@/components/files/ShareButton';
import { useMedia } from '@/state/files';

export default function FileScreen() {
  const { t } = useTranslation();
  const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
  const mediaQuery = useMedia(mediaId);
  const media = getVisibleData(mediaQuery);
  return (
    <Screen
      title={media?.fileName ?? t('documents.document')}
      subtitle={media && describeFile(media)}
      actions={media && <ShareButton media={media} />}
    >
      <QueryView query={mediaQuery} skeleton={<FileSpinner />}>
        {(loadedMedia) => <FilePreview media={loadedMedia} />}
      </QueryView>
    </Screen>
  );
}
