import { router } from 'expo-router';

import { getDocumentPath } from '@/domain/paths';
import type { AttachmentResponse, MediaResponse } from '@/generated';
import { cacheAttachment } from '@/state/documents';
import { buildMediaKey } from '@/state/files';
import { useSessionStore } from '@/state/session';

/** Opens a file. The viewer starts from the given details, so that it opens at once and offline. */
export function openViewer(media: MediaResponse | AttachmentResponse): void {
  const { session } = useSessionStore.getState();
  if (!session) return;
  if ('reviewState' in media) {
    cacheAttachment(session.queryClient, media);
    router.push(getDocumentPath(media));
  } else {
    session.queryClient.setQueryData(buildMediaKey(media.mediaId), media, { updatedAt: 0 });
    router.push(`/files/${media.mediaId}`);
  }
}
