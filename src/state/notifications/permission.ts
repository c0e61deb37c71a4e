import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAdapters } from '@/adapters';
import type { PushPermission } from '@/adapters/PushGateway';

import { isAppVisible } from '../appVisibility';
import { useSession } from '../session';
import { useServerEvent } from '../useServerEvent';

const PERMISSION_KEY = ['pushPermission'] as const;
const PROMPT_RECORD_NAME = 'wasPushPermissionRequested';

/** Returns `granted` until the system has answered, so that no warning flashes. */
export function usePushPermission(): PushPermission {
  const { pushGateway } = useAdapters();
  // Always stale, so that it is read again on return from the system settings.
  const options = { staleTime: 0, meta: { isTransient: true } };
  return useQuery({ ...options, queryKey: PERMISSION_KEY, queryFn: pushGateway.getPermission }).data ?? 'granted';
}

export function useRequestPushPermission(): UseMutationResult<void, Error, void> {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: pushGateway.requestPermission,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}

/** Asks for the permission once, at the first message that the user sends or gets, when its purpose is evident. */
export function usePermissionPrompt(): void {
  const { pushGateway } = useAdapters();
  const { storage } = useSession();
  const requestPermission = useRequestPushPermission();
  const isChecked = useRef(false);

  const promptOnce = async () => {
    if (isChecked.current || !isAppVisible()) return;
    isChecked.current = true;
    if ((await pushGateway.getPermission()) !== 'undetermined') return;
    if (await storage.readRecord(PROMPT_RECORD_NAME)) return;
    await storage.writeRecord(PROMPT_RECORD_NAME, true);
    requestPermission.mutate();
  };
  // After a failure the inbox still offers the permission.
  useServerEvent('message:new', () => promptOnce().catch(() => undefined));
}
