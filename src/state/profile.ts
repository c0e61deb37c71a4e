import { useQuery } from '@tanstack/react-query';

import { getProfile, type UserResponse } from '@/generated';
import { getData } from '@/net/http';

import { useSession } from './session';

export const PROFILE_KEY = ['profile'] as const;

export function useProfile(): UserResponse {
  const { user } = useSession();
  const query = useQuery({ queryKey: PROFILE_KEY, queryFn: ({ signal }) => getData(getProfile({ signal })) });
  return query.data ?? user;
}
