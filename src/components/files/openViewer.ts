import { router } from 'expo-router';

import type { AttachmentResponse, MediaResponse } from '@/generated';
import { buildMediaKey } from '@/state/files';
import { useSessionStore } from '@/state/session';

/** Opens a file. The viewer starts from the given details, so that it opens at once and offline. */
export function openViewer(media: MediaResponse | AttachmentResponse): void {
  const queryClient = useSessionStore.getState().session?.queryClient;
  queryClient?.setQueryData(buildMediaKey(media.mediaId), media, { updatedAt: 0 });
  router.push(`/files/${media.mediaId}`);
}
