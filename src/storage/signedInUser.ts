import type { UserResponse } from '@/generated';

import { deleteKeys, readValue, writeJson } from './keyValueStore';

const USER_KEY = 'signedInUser';

export function readSignedInUser(): Promise<UserResponse | null> {
  return readValue(USER_KEY);
}

export function writeSignedInUser(user: UserResponse): Promise<void> {
  return writeJson(USER_KEY, JSON.stringify(user));
}

export function deleteSignedInUser(): Promise<void> {
  return deleteKeys([USER_KEY]);
}
