import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {View} from 'react-native';
import {DownloadError} from '../../services';
import type {
  AppStatus,
  Billing,
  Biometrics,
  DateTimePickerProps,
  DocumentPicker,
  Links,
  LocationResult,
  PdfViewProps,
  Services,
  Share,
} from '../../services';
import {createBackgroundTasks} from '../../services/backgroundTasks';
import {createObservableValue} from '../../services/observableValue';
import {
  createTestCamera,
  createTestImages,
  createTestPhotoLibrary,
} from './testCamera';
import {createTestDatabases} from './testDatabase';
import {createTestFiles, type FetchDownload} from './testFiles';

const TEST_LOCATION_FIX = {lat: 30.2672, lng: -97.7431, accuracyM: 8};

const suiteDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ronda-test-'));

afterAll(() => fs.rmSync(suiteDirectory, {recursive: true, force: true}));

interface TestDeviceOptions {
  /** The directory of an earlier test device, whose files and databases remain. */
  directory?: string;
  /** The initial content of the keychain. */
  token?: string | null;
}

/** Drive it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** Drive it with `fireEvent(screen.getByTestId('pdf-view'), 'failure', 'password')`. */
function TestPdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}

const rejectDownload: FetchDownload = async ({url}) => {
  throw new DownloadError(url, null);
};

/** The services that only hand over to the system, as Jest mocks. */
function createSystemMocks() {
  const biometrics: jest.Mocked<Biometrics> = {
    getEnrolledKind: jest.fn().mockResolvedValue('face'),
    verifyOwner: jest.fn().mockResolvedValue('verified'),
  };
  const documentPicker: jest.Mocked<DocumentPicker> = {
    pickDocument: jest.fn().mockResolvedValue(null),
  };
  const links: jest.Mocked<Links> = {
    openSettings: jest.fn().mockResolvedValue(true),
    openDialer: jest.fn().mockResolvedValue(true),
    openMailComposer: jest.fn().mockResolvedValue(true),
  };
  const share: jest.Mocked<Share> = {
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
  };
  return {
    appSwitcher: {setContentHidden: jest.fn()},
    biometrics,
    documentPicker,
    haptics: {play: jest.fn()},
    links,
    locale: {
      getDecimalSeparator: jest.fn(() => '.'),
      getLanguageCodes: jest.fn(() => ['en']),
      getTimeZone: jest.fn(() => 'America/Chicago'),
    },
    share,
    splash: {hide: jest.fn().mockResolvedValue(undefined)},
  };
}

/** Services on real SQLite and real files. `device` holds the test's controls. */
export function createTestServices({
  directory = fs.mkdtempSync(path.join(suiteDirectory, 'device-')),
  token = null,
}: TestDeviceOptions = {}) {
  const fetchDownload = jest.fn(rejectDownload);
  const {files, disk} = createTestFiles(directory, fetchDownload);
  const {createDatabaseAdapter, setDatabaseFull} =
    createTestDatabases(directory);
  const isOnline = createObservableValue(true);
  const appStatus = createObservableValue<AppStatus>('active');
  const storedToken = createObservableValue(token);
  const backgroundTasks = createBackgroundTasks();
  const billing: jest.Mocked<Billing> = {
    getStatus: jest.fn(),
    startTrial: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
  };

  const services = {
    ...createSystemMocks(),
    appLifecycle: {getStatus: appStatus.get, subscribe: appStatus.subscribe},
    backgroundFetch: {subscribe: backgroundTasks.subscribe},
    camera: createTestCamera(disk),
    config: {apiUrl: 'https://ronda.test', appVersion: '1.0.0'},
    connectivity: {isOnline: isOnline.get, subscribe: isOnline.subscribe},
    files,
    images: createTestImages(disk),
    keychain: {
      getToken: async () => storedToken.get(),
      setToken: async (newToken: string) => storedToken.set(newToken),
      clearToken: async () => storedToken.set(null),
    },
    location: {
      getFreshFix: jest.fn(async (): Promise<LocationResult> => ({
        status: 'found',
        fix: TEST_LOCATION_FIX,
      })),
    },
    photoLibrary: createTestPhotoLibrary(),
    // Without real yields, the order of events does not depend on the machine's speed.
    scheduler: {waitForIdle: async () => {}},
    createBilling: () => billing,
    createDatabaseAdapter,
    DateTimePicker: TestDateTimePicker,
    PdfView: TestPdfView,
  } satisfies Services;

  const device = {
    ...disk,
    billing,
    fetchDownload,
    runBackgroundFetch: backgroundTasks.runAll,
    setAppStatus: appStatus.set,
    setDatabaseFull,
    setOnline: isOnline.set,
    /** What survives a kill of the app. Pass it to `createTestServices`. */
    getPersistentState: () => ({directory, token: storedToken.get()}),
  };

  return {...services, device};
}

export type TestServices = ReturnType<typeof createTestServices>;
