import {createObservableValue} from '../../src/services/observableValue';
import type {DeviceState} from './types';

const STORAGE_KEY = 'preview.deviceState';

const DEFAULT_STATE: DeviceState = {
  isOnline: true,
  appStatus: 'active',
  gps: 'available',
  locationFix: {lat: 30.2672, lng: -97.7431, accuracyM: 8},
  camera: 'available',
  cameraPermission: 'granted',
  photoLibraryPermission: 'granted',
  biometryKind: 'face',
  biometricResult: 'verified',
  billing: 'grant',
  isStorageFull: false,
  isDatabaseFull: false,
  fontScale: 1,
  token: null,
  sharedItems: [],
};

function loadDeviceState(): DeviceState {
  return {
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

const deviceState = createObservableValue(loadDeviceState());

// The control panel and the app are separate documents on one origin.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) {
    deviceState.set(loadDeviceState());
  }
});

export const getDeviceState = deviceState.get;
export const subscribeToDeviceState = deviceState.subscribe;

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const state = {...loadDeviceState(), ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  deviceState.set(state);
}

/** Calls `listener` whenever the value of `key` changes. */
export function subscribeToDeviceValue<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): () => void {
  const value = createObservableValue(getDeviceState()[key]);
  value.subscribe(listener);
  return subscribeToDeviceState(state => value.set(state[key]));
}
