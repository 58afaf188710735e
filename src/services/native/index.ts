import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import {Linking, Platform} from 'react-native';
import {createLinks} from '../links';
import {createServerBilling} from '../serverBilling';
import type {Services} from '../types';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {nativeBackgroundFetch} from './backgroundFetch';
import {nativeBiometrics} from './biometrics';
import {buildConfig} from './buildConfig';
import {nativeCamera} from './camera';
import {createNativeConnectivity} from './connectivity';
import {nativeDocumentPicker} from './documentPicker';
import {nativeFiles} from './files';
import {nativeImages} from './images';
import {IosDateTimePicker} from './IosDateTimePicker';
import {nativeKeychain} from './keychain';
import {nativeLocation} from './location';
import {NativePdfView} from './PdfView';
import {nativePhotoLibrary} from './photoLibrary';
import {nativeShare} from './share';
import {
  nativeAppLifecycle,
  nativeAppSwitcher,
  nativeHaptics,
  nativeLocale,
  nativeScheduler,
  nativeSplash,
} from './system';

export {registerHeadlessTask} from './backgroundFetch';

export const nativeServices: Services = {
  appLifecycle: nativeAppLifecycle,
  appSwitcher: nativeAppSwitcher,
  backgroundFetch: nativeBackgroundFetch,
  biometrics: nativeBiometrics,
  camera: nativeCamera,
  config: buildConfig,
  connectivity: createNativeConnectivity(buildConfig.apiUrl),
  documentPicker: nativeDocumentPicker,
  files: nativeFiles,
  haptics: nativeHaptics,
  images: nativeImages,
  keychain: nativeKeychain,
  links: createLinks(Linking),
  locale: nativeLocale,
  location: nativeLocation,
  photoLibrary: nativePhotoLibrary,
  scheduler: nativeScheduler,
  share: nativeShare,
  splash: nativeSplash,
  createBilling: createServerBilling,
  createDatabaseAdapter: options => new SQLiteAdapter({...options, jsi: true}),
  DateTimePicker:
    Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  PdfView: NativePdfView,
};
