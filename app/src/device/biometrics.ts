import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

export type BiometricsAvailability = 'available' | 'notSetUp' | 'unsupported';

export type Biometrics = {
  checkAvailability(): Promise<BiometricsAvailability>;
  /** Falls back to the passcode. A phone with no passcode has nothing to ask, and says yes. */
  confirmIdentity(reason: string): Promise<boolean>;
};

export const biometrics: Biometrics = {
  async checkAvailability() {
    if (!(await hasHardwareAsync())) return 'unsupported';
    return (await isEnrolledAsync()) ? 'available' : 'notSetUp';
  },
  async confirmIdentity(reason) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    const result = await authenticateAsync({ promptMessage: reason, disableDeviceFallback: false });
    return result.success;
  },
};
