import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type DeviceResponse, listDevices, signOutDevice } from '@/generated';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const DEVICES_KEY = ['devices'] as const;

export function useDevices(): PagedQuery<DeviceResponse> {
  return usePagedQuery({
    queryKey: DEVICES_KEY,
    fetchPage: (cursor, signal) => listDevices({ query: { cursor }, signal }),
  });
}

export function useSignOutDevice(deviceId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => signOutDevice({ path: { device_id: deviceId } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });
}
