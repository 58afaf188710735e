import type {FileRef, Links, Share} from '../../src/services';
import {createLinks} from '../../src/services/links';
import {getDeviceState, updateDeviceState} from './deviceState';
import {filesStandIn} from './files';
import type {SharedItem} from './types';

const MAX_SHARED_ITEM_COUNT = 20;

function recordSharedItem(item: SharedItem): void {
  const sharedItems = [...getDeviceState().sharedItems, item];
  updateDeviceState({sharedItems: sharedItems.slice(-MAX_SHARED_ITEM_COUNT)});
}

export const shareStandIn: Share = {
  async shareFile(sharedFile) {
    // A copy stays readable after the app removes its own file.
    const file: FileRef = {
      root: 'cache',
      path: `shared/${crypto.randomUUID()}`,
    };
    await filesStandIn.copy(sharedFile.file, file);
    recordSharedItem({kind: 'file', ...sharedFile, file});
  },
  shareText: async text => recordSharedItem({kind: 'text', text}),
};

export const linksStandIn: Links = createLinks({
  openSettings: async () =>
    recordSharedItem({kind: 'link', url: 'app-settings:'}),
  openURL: async url => recordSharedItem({kind: 'link', url}),
});
