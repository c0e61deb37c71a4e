import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMediaPath, isImage } from '@/domain/files';
import type { MediaResponse } from '@/generated';
import { formatFileSize } from '@/i18n/format';
import { useCachedDownload } from '@/state/files';
import { useShareMedia } from '@/state/sharing';
import { ScreenNotice } from '@/ui/ScreenNotice';

import { ErrorNotice } from '../common/QueryView';
import { FileSpinner } from './FileSpinner';
import { PdfDocument } from './PdfDocument';
import { ZoomableImage } from './ZoomableImage';

/** Downloads `media` and fills its container with it. */
export function FilePreview({ media }: { media: MediaResponse }) {
  const { t } = useTranslation();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const {
    data: uri,
    error,
    refetch,
    isFetchedAfterMount,
  } = useCachedDownload(getMediaPath(media.mediaId), setReceivedBytes);
  const share = useShareMedia();
  const markUnreadable = () => setIsUnreadable(true);

  if (error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  if (!uri || !isFetchedAfterMount) {
    const sizes = { received: formatFileSize(receivedBytes), total: formatFileSize(media.sizeBytes) };
    return <FileSpinner progressText={t('files.downloading', sizes)} />;
  }
  if (isUnreadable) {
    return (
      <ScreenNotice
        icon="document"
        tone="neutral"
        title={t('files.unreadable')}
        hint={t('files.unreadableHint')}
        action={{ label: t('files.share'), onPress: () => share.mutate(media) }}
      />
    );
  }
  if (isImage(media.mime)) return <ZoomableImage uri={uri} label={media.fileName} onError={markUnreadable} />;
  return <PdfDocument uri={uri} onError={markUnreadable} />;
}
