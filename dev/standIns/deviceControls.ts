import {startVisitDraft, submitDraft} from '../../src/database/drafts/writes';
import type {FileRef, Services} from '../../src/services';
import {getSessionManager} from '../../src/session/SessionManager';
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

export function createDeviceControls(services: Services): DeviceControls {
  return {
    getState: getDeviceState,
    updateState: updateDeviceState,
    saveDatabases,
    runBackgroundFetch: backgroundTasks.runAll,
    expireSubscription: () => expireSubscription(services.config.apiUrl),
    listFiles: async directory => listBlobs(directory),
    readFileAsBase64,
    clearCache: () => removeBlobs({root: 'cache', path: ''}),
    async submitVisits(formVersionId, contents) {
      const session = getSessionManager(services).session.value;
      if (!session) {
        throw new Error('submitVisits requires a signed-in user');
      }
      for (const content of contents) {
        const draftId = await startVisitDraft(session, {
          formVersionId,
          content,
        });
        await submitDraft(session, draftId);
      }
    },
  };
}
