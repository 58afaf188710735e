import type {Keychain} from '../../src/services';
import {getDeviceState, updateDeviceState} from './deviceState';

export const keychainStandIn: Keychain = {
  getToken: async () => getDeviceState().token,
  setToken: async token => updateDeviceState({token}),
  clearToken: async () => updateDeviceState({token: null}),
};
