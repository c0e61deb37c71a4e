import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '@/adapters';
import type { LocalFile, OutboxFile } from '@/domain/files';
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

export function useCachedDownloader(): (path: string, options?: TransferOptions) => Promise<string> {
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

interface FileUpload<Data> {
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
