import { skipToken, useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '@/adapters';
import { getMediaPath, type LocalFile, type OutboxFile } from '@/domain/files';
import { getMediaDetails, type MediaResponse } from '@/generated';
import {
  buildMediaUploadCall,
  downloadFile,
  type TransferOptions,
  type UploadCall,
  uploadFile,
} from '@/net/fileTransfer';
import { getData } from '@/net/http';
import { useSession } from './session';

// A URI is looked up again on every mount, because the file may have been evicted.
const URI_QUERY_OPTIONS = { staleTime: 0, gcTime: 60_000, meta: { isTransient: true } };

export const MEDIA_KEY = ['media'] as const;
export const buildMediaKey = (mediaId: string) => [...MEDIA_KEY, mediaId] as const;

export function useMedia(mediaId: string): UseQueryResult<MediaResponse> {
  return useQuery({
    queryKey: buildMediaKey(mediaId),
    queryFn: ({ signal }) => getData(getMediaDetails({ path: { media_id: mediaId }, signal })),
  });
}

function useCachedDownloader(): (path: string, options?: TransferOptions) => Promise<string> {
  const { fileStore } = useAdapters();
  const { token, userFiles } = useSession();
  return (path, options) =>
    userFiles.getCachedFile(path, (destination) => downloadFile(fileStore, { path, token }, destination, options));
}

/** Downloads the API's `path` once and returns its local URI. The content at `path` must never change. */
export function useCachedDownload(
  path: string | null,
  onProgress?: (receivedBytes: number) => void,
): UseQueryResult<string> {
  const getCachedDownload = useCachedDownloader();
  return useQuery({
    ...URI_QUERY_OPTIONS,
    queryKey: ['downloads', path],
    queryFn: path ? ({ signal }) => getCachedDownload(path, { signal, onProgress }) : skipToken,
  });
}

export function useAuthenticatedUri(path: string | null): string | undefined {
  return useCachedDownload(path).data;
}

export function useOutboxFileUri(file: OutboxFile): string | undefined {
  const { userFiles } = useSession();
  const query = useQuery({
    ...URI_QUERY_OPTIONS,
    queryKey: ['outboxFiles', file.storedName],
    queryFn: () => userFiles.openOutboxFile(file),
  });
  return query.data?.uri;
}

export interface FileUpload<Data> {
  uploadFile: (file: LocalFile) => Promise<Data>;
  /** From 0 to 1 while an upload runs. */
  progress: number | null;
}

export function useFileUpload<Data>(call: UploadCall<Data>): FileUpload<Data> {
  const { fileStore } = useAdapters();
  const [progress, setProgress] = useState<number | null>(null);
  return {
    progress,
    uploadFile: (file) => {
      setProgress(0);
      return uploadFile(fileStore, call, file, { onProgress: setProgress }).finally(() => setProgress(null));
    },
  };
}

/** Uploads each file once, so that a form which is submitted again repeats the same request. */
export function useMediaUpload(companyId: string): FileUpload<MediaResponse> {
  const upload = useFileUpload(buildMediaUploadCall(companyId));
  const [uploadsByUri] = useState(() => new Map<string, MediaResponse>());
  return {
    progress: upload.progress,
    uploadFile: async (file) => {
      const media = uploadsByUri.get(file.uri) ?? (await upload.uploadFile(file));
      uploadsByUri.set(file.uri, media);
      return media;
    },
  };
}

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
