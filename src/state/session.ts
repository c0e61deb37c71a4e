import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { create } from 'zustand';

import type { Adapters } from '@/adapters';
import type { UserResponse, VerifyResponse } from '@/generated';
import { configureHttp } from '@/net/http';
import { ServerSocket } from '@/net/ServerSocket';
import { deleteSignedInUser, readSignedInUser, writeSignedInUser } from '@/storage/signedInUser';
import { deleteUserFiles, UserFiles } from '@/storage/UserFiles';
import { deleteUserData, UserStorage } from '@/storage/UserStorage';

import { createQueryClient, restoreQueries } from './queryClient';

/** Everything that belongs to one sign-in. The next user gets new objects, so a late response cannot reach them. */
export interface Session {
  token: string;
  /** The user as of sign-in; `useProfile` has the current one. */
  user: UserResponse;
  storage: UserStorage;
  userFiles: UserFiles;
  queryClient: QueryClient;
  socket: ServerSocket;
}

export const useSessionStore = create<{ isRestored: boolean; session: Session | null }>(() => ({
  isRestored: false,
  session: null,
}));

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

/** Opens the stored session, without waiting for the network. */
export async function restoreSession(adapters: Adapters): Promise<void> {
  // Android can mount the app again in a running process. The screens then already observe this session's queries.
  if (useSessionStore.getState().isRestored) return;
  const [token, user] = await Promise.all([adapters.tokenStore.readToken(), readSignedInUser()]);
  // A token without a user was left in the iOS keychain by an earlier installation.
  await (token && user ? openSession(adapters, { token, user }) : closeSession(adapters));
}

export async function startSession(adapters: Adapters, credentials: VerifyResponse): Promise<void> {
  await deleteDeviceData(adapters, credentials.user.id);
  await adapters.tokenStore.writeToken(credentials.token);
  await writeSignedInUser(credentials.user);
  await openSession(adapters, credentials);
}

/** Deletes the token and the cached data and files. The outbox resumes if the same user signs in again. */
export async function closeSession(adapters: Adapters): Promise<void> {
  const { session } = useSessionStore.getState();
  configureHttp(adapters.apiUrl, undefined);
  useSessionStore.setState({ isRestored: true, session: null });
  await Promise.all([
    session?.storage.close(),
    session?.userFiles.clearCache(),
    adapters.tokenStore.deleteToken(),
    deleteSignedInUser(),
  ]);
}

/** Deletes what this device holds for every user except `keptUserId`. */
export async function deleteDeviceData(adapters: Adapters, keptUserId: string | null): Promise<void> {
  await deleteUserData(keptUserId);
  await deleteUserFiles(adapters.fileStore, keptUserId);
}

async function openSession(adapters: Adapters, { token, user }: VerifyResponse): Promise<void> {
  const storage = new UserStorage(user.id);
  const userFiles = new UserFiles(adapters.fileStore, user.id);
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, storage);
  configureHttp(adapters.apiUrl, token);
  const socket = new ServerSocket(adapters.apiUrl, token);
  useSessionStore.setState({ isRestored: true, session: { token, user, storage, userFiles, queryClient, socket } });
}
