import type {FileRef} from '../../src/services';
import {expireSubscription} from './billing';
import {saveDatabases} from './database';
import {getDeviceState, updateDeviceState} from './deviceState';
import {listBlobs, readBlob, removeBlobs} from './fileStore';
import {backgroundTasks} from './services';
import type {DeviceControls} from './types';

async function readFileAsBase64(file: FileRef): Promise<string> {
  const bytes = new Uint8Array(await (await readBlob(file)).arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export function createDeviceControls(apiUrl: string): DeviceControls {
  return {
    getState: getDeviceState,
    updateState: updateDeviceState,
    saveDatabases,
    runBackgroundFetch: backgroundTasks.runAll,
    expireSubscription: () => expireSubscription(apiUrl),
    listFiles: async directory => listBlobs(directory),
    readFileAsBase64,
    clearCache: () => removeBlobs({root: 'cache', path: ''}),
  };
}
