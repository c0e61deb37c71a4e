import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as Device from 'expo-device';

import { type Adapters, useAdapters } from '@/adapters';
import { deleteAccount, requestCode, verifyCode } from '@/generated';
import { getLanguage } from '@/i18n';
import { joinParts } from '@/i18n/format';
import { getData } from '@/net/http';

import { revokeSession } from './revocation';
import { closeSession, deleteDeviceData, startSession } from './session';

export interface SentCode {
  identifier: string;
  /** The time in milliseconds from which another code can be requested. */
  resendAt: number;
}

export async function sendCode(typedIdentifier: string): Promise<SentCode> {
  const body = { identifier: typedIdentifier, language: getLanguage() };
  const { identifier, resendAfterSeconds } = await getData(requestCode({ body }));
  return { identifier, resendAt: Date.now() + resendAfterSeconds * 1000 };
}

export async function signInWithCode(adapters: Adapters, identifier: string, code: string): Promise<void> {
  const body = { identifier, code, language: getLanguage(), deviceName: joinParts(Device.modelName, Device.osName) };
  await startSession(adapters, await getData(verifyCode({ body })));
}

export async function signOutAndWipeDevice(adapters: Adapters, token: string): Promise<void> {
  // The wipe does not wait for the network.
  await Promise.all([wipeDevice(adapters), revokeSession(adapters.tokenStore, token)]);
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: () => wipeDevice(adapters),
    meta: { isErrorHandled: true },
  });
}

async function wipeDevice(adapters: Adapters): Promise<void> {
  await closeSession(adapters);
  await deleteDeviceData(adapters, null);
}
