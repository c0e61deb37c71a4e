import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getNotificationSettings,
  type NotificationKind,
  type NotificationSettingsResponse,
  setNotificationSwitch,
} from '@/generated';
import { getData } from '@/net/http';

const SETTINGS_KEY = ['notificationSettings'] as const;

export function useNotificationSettings(): UseQueryResult<NotificationSettingsResponse> {
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: ({ signal }) => getData(getNotificationSettings({ signal })) });
}

export function useSetNotificationSwitch(
  kind: NotificationKind,
): UseMutationResult<NotificationSettingsResponse, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled: boolean) => getData(setNotificationSwitch({ path: { kind }, body: { isEnabled } })),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    // Each response holds every switch, so the changes run one at a time.
    scope: { id: 'notificationSettings' },
  });
}
