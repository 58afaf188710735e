import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../security';

const TOKEN_SERVICE = 'com.ronda.session';

export const nativeKeychain: Keychain = {
  async getToken() {
    // An unreadable item, as after a keystore reset, only costs a new sign-in.
    const credentials = await getGenericPassword({
      service: TOKEN_SERVICE,
    }).catch(() => null);
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await setGenericPassword('session', token, {
      service: TOKEN_SERVICE,
      // Background sync reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken() {
    await resetGenericPassword({service: TOKEN_SERVICE});
  },
};
