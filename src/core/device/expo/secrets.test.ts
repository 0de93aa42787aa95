import { setItemAsync } from 'expo-secure-store';

import { secrets } from './secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  setItemAsync: jest.fn(),
}));

test('stores a secret so that the background task can read it and no backup carries it', async () => {
  await secrets.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
