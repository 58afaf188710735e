import {NativeModules} from 'react-native';

/** The native half of react-native-keychain, under its real JavaScript. */
export const keychainManager = {
  getGenericPasswordForOptions: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};

/** The factory for `jest.mock('react-native-keychain')`. */
export function loadKeychainLibrary() {
  NativeModules.RNKeychainManager = keychainManager;
  return jest.requireActual('react-native-keychain');
}

beforeEach(() =>
  Object.values(keychainManager).forEach(method => method.mockReset()),
);
