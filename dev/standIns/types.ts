import type {SharedFile} from '../../src/services/documents';
import type {FileEntry, FileRef} from '../../src/services/files';
import type {LocationFix} from '../../src/services/location';
import type {BiometricResult, BiometryKind} from '../../src/services/security';
import type {AppStatus} from '../../src/services/system';
import type {VisitContent} from '../../src/types';

type Permission = 'granted' | 'denied';

/** Something that the app passed to the share sheet or to another app. */
export type SharedItem =
  | ({kind: 'file'} & SharedFile)
  | {kind: 'text'; text: string}
  | {kind: 'link'; url: string};

/** The simulated phone. It survives a reload, as a phone survives its app. */
export interface DeviceState {
  isOnline: boolean;
  appStatus: AppStatus;
  /** `searching` waits for `available`, up to the app's timeout. `off` fails at once. */
  gps: 'available' | 'searching' | 'off' | 'denied';
  locationFix: LocationFix;
  /** `corrupting` runs, but writes files that cannot be decoded. */
  camera: 'available' | 'corrupting' | 'missing' | 'busy' | 'failed';
  cameraPermission: Permission;
  photoLibraryPermission: Permission;
  biometryKind: BiometryKind | 'none';
  biometricResult: BiometricResult;
  billing: 'grant' | 'refuse' | 'order';
  isStorageFull: boolean;
  /** Fails every database write, as SQLite does once no page fits on the disk. */
  isDatabaseFull: boolean;
  /** The text size setting, where 1 is the default. */
  fontScale: number;
  /** The content of the keychain. */
  token: string | null;
  /** Oldest first. */
  sharedItems: SharedItem[];
}

/** Drives the simulated phone from the control panel and from tests. */
export interface DeviceControls {
  getState(): DeviceState;
  updateState(changes: Partial<DeviceState>): void;
  /** Resolves once every database write so far would survive a reload. */
  saveDatabases(): Promise<void>;
  runBackgroundFetch(): Promise<void>;
  /** Ends the signed-in user's plan on the server. */
  expireSubscription(): Promise<void>;
  listFiles(directory: FileRef): Promise<FileEntry[]>;
  readFileAsBase64(file: FileRef): Promise<string>;
  /** Empties the cache directory, as a system short of space does. */
  clearCache(): Promise<void>;
  /** Submits a visit for each of `contents` as the signed-in user, without the screens. */
  submitVisits(formVersionId: string, contents: VisitContent[]): Promise<void>;
}

declare global {
  interface Window {
    rondaDevice: DeviceControls;
  }
}
