import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {
  BiometricPrompt,
  BiometricResult,
  Biometrics,
  BiometryKind,
} from '../security';
import {getNativeErrorCode} from './nativeError';

const APP_LOCK_SERVICE = 'com.ronda.appLock';

const KINDS_BY_TYPE: Record<BIOMETRY_TYPE, BiometryKind> = {
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.IRIS]: 'iris',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
};

const RESULTS_BY_ERROR_CODE: Record<string, BiometricResult> = {
  [ERROR_CODE.AUTH_CANCELED]: 'canceled',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'canceled',
  [ERROR_CODE.AUTH_INVALIDATED]: 'unavailable',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

async function getEnrolledKind(): Promise<BiometryKind | null> {
  const biometryType = await getSupportedBiometryType();
  return biometryType && KINDS_BY_TYPE[biometryType];
}

/**
 * The library has no prompt of its own, so this writes a protected item and
 * reads it back: Android prompts for the write, iOS for the read. The item is
 * new each time, so a changed fingerprint cannot have invalidated it.
 */
async function unlockProtectedItem(
  prompt: BiometricPrompt,
): Promise<BiometricResult> {
  // False before Android 11, whose prompt cannot offer the passcode.
  const canUsePasscode = await isPasscodeAuthAvailable();
  if (!canUsePasscode && !(await getEnrolledKind())) {
    return 'unavailable';
  }
  const options = {
    service: APP_LOCK_SERVICE,
    accessControl: canUsePasscode
      ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE
      : ACCESS_CONTROL.BIOMETRY_ANY,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    authenticationPrompt: {title: prompt.title, cancel: prompt.cancelLabel},
    storage: STORAGE_TYPE.AES_GCM,
  };
  await resetGenericPassword({service: APP_LOCK_SERVICE});
  await setGenericPassword('owner', 'verified', options);
  return (await getGenericPassword(options)) ? 'verified' : 'failed';
}

export const nativeBiometrics: Biometrics = {
  getEnrolledKind,
  verifyOwner: prompt =>
    unlockProtectedItem(prompt).catch(
      error => RESULTS_BY_ERROR_CODE[getNativeErrorCode(error)] ?? 'failed',
    ),
};
