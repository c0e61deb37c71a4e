import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isAfter } from '@/domain/chat/thread';
import { advanceReadMarker, getReadState, type ReadState } from '@/generated';
import { useIsOnline } from '@/net/connectivity';
import { getData } from '@/net/http';

import { buildCompanyKey, COMPANY_LIST_KEY } from '../companies';
import { useSession } from '../session';
import { useServerEvent } from '../useServerEvent';

const MARK_READ_DELAY_MS = 300;

const buildReadStateKey = (companyId: string) => [...buildCompanyKey(companyId), 'readState'] as const;

export function useReadState(companyId: string): ReadState | undefined {
  return useQuery({
    queryKey: buildReadStateKey(companyId),
    queryFn: ({ signal }) => getData(getReadState({ path: { company_id: companyId }, signal })),
  }).data;
}

/** Moves the user's read marker to `seenUntil`, the `createdAt` of the newest message on screen. */
export function useMarkRead(companyId: string, seenUntil: string | null): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const readState = useReadState(companyId);
  const { mutate } = useMutation({
    mutationFn: (readUntil: string) => advanceReadMarker({ path: { company_id: companyId }, body: { readUntil } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: buildReadStateKey(companyId) }, { cancelRefetch: false }),
    // The next message on screen or the next connection moves the marker, so a failure is not reported.
    meta: { isErrorHandled: true },
  });
  const isBehind = seenUntil !== null && readState !== undefined && isAfter(seenUntil, readState.ownReadUntil);

  useEffect(() => {
    if (!isBehind || !isOnline) return;
    const timer = setTimeout(() => mutate(seenUntil), MARK_READ_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isBehind, isOnline, mutate, seenUntil]);
}

export function useReadStateLiveUpdates(): void {
  const { user, queryClient } = useSession();
  useServerEvent('read:update', ({ companyId, userId }) => {
    void queryClient.invalidateQueries({ queryKey: buildReadStateKey(companyId) });
    if (userId === user.id) void queryClient.invalidateQueries({ queryKey: COMPANY_LIST_KEY });
  });
}
