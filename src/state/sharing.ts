import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '@/adapters';
import { getMediaPath } from '@/domain/files';
import type { MediaResponse } from '@/generated';
import { downloadFile } from '@/net/fileTransfer';

import { useCachedDownloader } from './files';
import { useSession } from './session';

export interface SharedDownload {
  /** An API path with its query string. */
  path: string;
  fileName: string;
  mime: string;
}

type CancellableMutation<Variables> = UseMutationResult<void, Error, Variables> & { cancel: () => void };

/** Leaving the screen or signing out cancels the mutation too. A cancellation is no error. */
function useCancellableMutation<Variables>(
  runMutation: (variables: Variables, signal: AbortSignal) => Promise<void>,
): CancellableMutation<Variables> {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  const mutation = useMutation({
    mutationFn: async (variables: Variables) => {
      controller.current?.abort();
      controller.current = new AbortController();
      const { signal } = controller.current;
      try {
        await runMutation(variables, signal);
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },
  });
  return { ...mutation, cancel: () => controller.current?.abort() };
}

/** Downloads a fresh copy and opens the share sheet. */
export function useShareDownload(): CancellableMutation<SharedDownload> & { receivedBytes: number } {
  const { fileStore } = useAdapters();
  const { token, userFiles } = useSession();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const mutation = useCancellableMutation(({ path, fileName, mime }: SharedDownload, signal) => {
    setReceivedBytes(0);
    return userFiles.shareFile(fileName, mime, (destination) =>
      downloadFile(fileStore, { path, token }, destination, { signal, onProgress: setReceivedBytes }),
    );
  });
  return { ...mutation, receivedBytes };
}

/** Shares a stored file under its own name. A file that was opened before needs no connection. */
export function useShareMedia(): CancellableMutation<MediaResponse> {
  const { fileStore } = useAdapters();
  const { userFiles } = useSession();
  const getCachedDownload = useCachedDownloader();
  return useCancellableMutation(async ({ mediaId, fileName, mime }, signal) => {
    const uri = await getCachedDownload(getMediaPath(mediaId), { signal });
    await userFiles.shareFile(fileName, mime, (path) => fileStore.copyFile(uri, path));
  });
}
