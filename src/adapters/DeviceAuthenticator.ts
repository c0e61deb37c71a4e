export interface DeviceAuthenticator {
  /**
   * Asks for the device's biometrics or passcode. Resolves to true when the user passes or the device has no lock, and
   * to false when the user cancels. Rejects when the check fails.
   */
  confirmIdentity: (prompt: { promptMessage: string; cancelLabel: string }) => Promise<boolean>;
}
