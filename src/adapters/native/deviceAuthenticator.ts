import * as LocalAuthentication from 'expo-local-authentication';

import { AppError } from '@/domain/errors';

import type { DeviceAuthenticator } from '../DeviceAuthenticator';

const CANCELLATION_ERRORS: LocalAuthentication.LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export const deviceAuthenticator: DeviceAuthenticator = {
  async confirmIdentity(prompt) {
    // isEnrolledAsync covers only biometrics, and would skip the check on a device that has just a passcode.
    if ((await LocalAuthentication.getEnrolledLevelAsync()) === LocalAuthentication.SecurityLevel.NONE) return true;
    const result = await LocalAuthentication.authenticateAsync(prompt);
    if (result.success || CANCELLATION_ERRORS.includes(result.error)) return result.success;
    throw new AppError({ code: 'identity_not_confirmed', message: `authenticateAsync returned error=${result.error}` });
  },
};
