import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { FileSource } from '@/domain/files';
import { getRequestPath } from '@/domain/paths';
import type { DocumentRequestResponse } from '@/generated';
import { cacheDocumentRequest } from '@/state/documentRequests';

/** Returns the function that opens the screen of `request`, and the picker of `source` on it. */
export function useOpenRequest(request: DocumentRequestResponse): (source?: FileSource) => void {
  const queryClient = useQueryClient();
  return (source) => {
    cacheDocumentRequest(queryClient, request);
    router.push({ pathname: getRequestPath(request), params: source && { source } });
  };
}
