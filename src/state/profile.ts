import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  confirmIdentifier,
  deleteProfilePhoto,
  getProfile,
  type IdentifierConfirmation,
  type ProfileUpdate,
  updateProfile,
  type UserResponse,
} from '@/generated';
import { getData } from '@/net/http';

import { useSession } from './session';

const PROFILE_KEY = ['profile'] as const;

export function useProfile(): UserResponse {
  const { user } = useSession();
  const query = useQuery({ queryKey: PROFILE_KEY, queryFn: ({ signal }) => getData(getProfile({ signal })) });
  return query.data ?? user;
}

/** Runs a request that answers with the changed profile, and shows that profile at once. */
export function useProfileMutation<Input>(
  sendRequest: (input: Input) => Promise<UserResponse>,
  meta?: { isErrorHandled: boolean },
): UseMutationResult<UserResponse, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
    meta,
  });
}

export function useUpdateProfile(): UseMutationResult<UserResponse, Error, ProfileUpdate> {
  return useProfileMutation((body) => getData(updateProfile({ body })), { isErrorHandled: true });
}

export function useConfirmIdentifier(): UseMutationResult<UserResponse, Error, IdentifierConfirmation> {
  return useProfileMutation((body) => getData(confirmIdentifier({ body })), { isErrorHandled: true });
}

export function useDeletePhoto(): UseMutationResult<UserResponse, Error, void> {
  return useProfileMutation(() => getData(deleteProfilePhoto()));
}
