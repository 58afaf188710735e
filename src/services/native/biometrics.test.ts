import {nativeBiometrics} from './biometrics';
import {keychainManager} from './testing/fakeKeychain';
import {createNativeError} from './testing/nativeErrors';

jest.mock('react-native-keychain', () =>
  require('./testing/fakeKeychain').loadKeychainLibrary(),
);

const prompt = {title: 'Unlock Ronda', cancelLabel: 'Cancel'};
const {
  getGenericPasswordForOptions: readItem,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPasswordForOptions: removeItem,
  setGenericPasswordForOptions: writeItem,
} = keychainManager;

beforeEach(() => {
  getSupportedBiometryType.mockResolvedValue('Fingerprint');
  isPasscodeAuthAvailable.mockResolvedValue(true);
  readItem.mockResolvedValue({password: 'verified'});
});

it.each([
  ['FaceID', 'face'],
  ['TouchID', 'fingerprint'],
  ['Iris', 'iris'],
  [null, null],
])('reports type %s as %s', async (biometryType, expectedKind) => {
  getSupportedBiometryType.mockResolvedValue(biometryType);

  expect(await nativeBiometrics.getEnrolledKind()).toBe(expectedKind);
});

it.each([
  ['E_AUTH_CANCELED', 'canceled'],
  ['E_AUTH_INTERACTION_NOT_ALLOWED', 'canceled'],
  ['E_AUTH_ERROR', 'failed'],
  ['E_BIOMETRIC_LOCKOUT', 'failed'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'failed'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
  ['E_PASSCODE_NOT_SET', 'unavailable'],
])('maps code %s to %s', async (code, expectedResult) => {
  writeItem.mockRejectedValue(createNativeError(code));

  expect(await nativeBiometrics.verifyOwner(prompt)).toBe(expectedResult);
});

it('does not verify the owner unless the item is read back', async () => {
  readItem.mockResolvedValue(false);

  expect(await nativeBiometrics.verifyOwner(prompt)).toBe('failed');
});

it('replaces an item that a changed fingerprint invalidated', async () => {
  writeItem.mockRejectedValue(createNativeError('E_AUTH_INVALIDATED'));
  removeItem.mockImplementation(async () => writeItem.mockResolvedValue({}));

  expect(await nativeBiometrics.verifyOwner(prompt)).toBe('verified');
});

it('accepts the passcode after every fingerprint was removed', async () => {
  getSupportedBiometryType.mockResolvedValue(null);

  expect(await nativeBiometrics.verifyOwner(prompt)).toBe('verified');
  expect(readItem.mock.lastCall[0].accessControl).toBe(
    'BiometryAnyOrDevicePasscode',
  );
});

it('asks for biometrics alone where the prompt cannot offer the passcode', async () => {
  isPasscodeAuthAvailable.mockResolvedValue(false);

  await nativeBiometrics.verifyOwner(prompt);

  expect(writeItem.mock.lastCall[0].accessControl).toBe('BiometryAny');
});

it('is unavailable on a phone with no lock', async () => {
  getSupportedBiometryType.mockResolvedValue(null);
  isPasscodeAuthAvailable.mockResolvedValue(false);

  expect(await nativeBiometrics.verifyOwner(prompt)).toBe('unavailable');
});
