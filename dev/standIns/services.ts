import {version} from '../../package.json';
import type {Biometrics, Services} from '../../src/services';
import {createBackgroundTasks} from '../../src/services/backgroundTasks';
import {createFakeBilling} from './billing';
import {cameraStandIn} from './camera';
import {createLokiAdapter} from './database';
import {DateTimePickerStandIn} from './DateTimePicker';
import {getDeviceState, subscribeToDeviceValue} from './deviceState';
import {documentPickerStandIn} from './documentPicker';
import {filesStandIn} from './files';
import {imagesStandIn} from './images';
import {keychainStandIn} from './keychain';
import {locationStandIn} from './location';
import {PdfViewStandIn} from './PdfView';
import {photoLibraryStandIn} from './photoLibrary';
import {linksStandIn, shareStandIn} from './share';

export const backgroundTasks = createBackgroundTasks();

const biometricsStandIn: Biometrics = {
  async getEnrolledKind() {
    const {biometryKind} = getDeviceState();
    return biometryKind === 'none' ? null : biometryKind;
  },
  verifyOwner: async () => getDeviceState().biometricResult,
};

/**
 * A browser's idle callbacks wait for a frame's end, and Safari has none. A message
 * runs after pending input and rendering, and is not throttled in a hidden tab.
 */
function waitForIdle(): Promise<void> {
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

export function createStandInServices(apiUrl: string): Services {
  return {
    appLifecycle: {
      getStatus: () => getDeviceState().appStatus,
      subscribe: listener => subscribeToDeviceValue('appStatus', listener),
    },
    appSwitcher: {setContentHidden: () => undefined},
    backgroundFetch: backgroundTasks,
    biometrics: biometricsStandIn,
    camera: cameraStandIn,
    config: {apiUrl, appVersion: version},
    connectivity: {
      isOnline: () => getDeviceState().isOnline,
      subscribe: listener => subscribeToDeviceValue('isOnline', listener),
    },
    documentPicker: documentPickerStandIn,
    files: filesStandIn,
    haptics: {play: () => undefined},
    images: imagesStandIn,
    keychain: keychainStandIn,
    links: linksStandIn,
    locale: {
      getDecimalSeparator: () => (0.5).toLocaleString().charAt(1),
      getLanguageCodes: () =>
        navigator.languages.map(tag => tag.replace(/-.*/, '')),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    location: locationStandIn,
    photoLibrary: photoLibraryStandIn,
    scheduler: {waitForIdle},
    share: shareStandIn,
    splash: {hide: async () => document.getElementById('splash')?.remove()},
    createBilling: createFakeBilling,
    createDatabaseAdapter: createLokiAdapter,
    DateTimePicker: DateTimePickerStandIn,
    PdfView: PdfViewStandIn,
  };
}
