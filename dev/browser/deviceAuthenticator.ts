import type { DeviceAuthenticator } from '@/adapters/DeviceAuthenticator';

/** Behaves like a device without a lock. */
export const deviceAuthenticator: DeviceAuthenticator = { confirmIdentity: () => Promise.resolve(true) };
