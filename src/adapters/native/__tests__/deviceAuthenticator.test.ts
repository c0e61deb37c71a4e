import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthenticator } from '../deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { promptMessage: 'Approve', cancelLabel: 'Cancel' };

beforeEach(() => {
  jest.mocked(authenticateAsync).mockReset().mockResolvedValue({ success: true });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

test('prompts on a device that has only a passcode', async () => {
  expect(await deviceAuthenticator.confirmIdentity(PROMPT)).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith(PROMPT);
});

test('confirms without a prompt on a device without a lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);
  expect(await deviceAuthenticator.confirmIdentity(PROMPT)).toBe(true);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('resolves to false when the user cancels', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await deviceAuthenticator.confirmIdentity(PROMPT)).toBe(false);
});

test('rejects after a lockout', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'lockout' });
  await expect(deviceAuthenticator.confirmIdentity(PROMPT)).rejects.toMatchObject({ code: 'identity_not_confirmed' });
});
