import {nativeKeychain} from './keychain';
import {keychainManager} from './testing/fakeKeychain';
import {createNativeError} from './testing/nativeErrors';

jest.mock('react-native-keychain', () =>
  require('./testing/fakeKeychain').loadKeychainLibrary(),
);

it('stores the token so that it is readable while the phone is locked', async () => {
  await nativeKeychain.setToken('token');

  const [options, , password] =
    keychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(password).toBe('token');
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(options.accessControl).toBeUndefined();
});

it('returns the stored token', async () => {
  keychainManager.getGenericPasswordForOptions.mockResolvedValue({
    password: 'token',
  });

  expect(await nativeKeychain.getToken()).toBe('token');
});

it('returns null when nothing is stored', async () => {
  keychainManager.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await nativeKeychain.getToken()).toBeNull();
});

it('returns null when the item cannot be decrypted', async () => {
  keychainManager.getGenericPasswordForOptions.mockRejectedValue(
    createNativeError('E_STORAGE_ACCESS_ERROR'),
  );

  expect(await nativeKeychain.getToken()).toBeNull();
});
