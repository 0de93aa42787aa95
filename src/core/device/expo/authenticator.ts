import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../deviceServices';

async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const authenticator: Authenticator = {
  hasPasscode,
  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage, cancelLabel: 'Abbrechen' });
    if (result.success) {
      return 'success';
    }
    // The error codes for a missing passcode differ by platform and overlap with other causes.
    return (await hasPasscode()) ? 'failure' : 'passcode_not_set';
  },
};
