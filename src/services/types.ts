import type {AppSchema, DatabaseAdapter} from '@nozbe/watermelondb';
import type {SchemaMigrations} from '@nozbe/watermelondb/Schema/migrations';
import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';
import type {Billing} from './billing';
import type {Camera} from './camera';
import type {DocumentPicker, PdfViewProps, Share} from './documents';
import type {Files} from './files';
import type {Images} from './images';
import type {Location} from './location';
import type {PhotoLibrary} from './photoLibrary';
import type {AppSwitcher, Biometrics, Keychain} from './security';
import type {
  AppLifecycle,
  BackgroundFetch,
  BuildConfig,
  Connectivity,
  DateTimePickerProps,
  Haptics,
  Links,
  Locale,
  Scheduler,
  Splash,
} from './system';

export interface DatabaseAdapterOptions {
  /** Identifies the database on this phone. It must be a valid file name. */
  dbName: string;
  schema: AppSchema;
  migrations: SchemaMigrations;
  onSetUpError?: (error: Error) => void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Services {
  appLifecycle: AppLifecycle;
  appSwitcher: AppSwitcher;
  backgroundFetch: BackgroundFetch;
  biometrics: Biometrics;
  camera: Camera;
  config: BuildConfig;
  connectivity: Connectivity;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  images: Images;
  keychain: Keychain;
  links: Links;
  locale: Locale;
  location: Location;
  photoLibrary: PhotoLibrary;
  scheduler: Scheduler;
  share: Share;
  splash: Splash;
  /** `httpClient` carries the server's address and the user's token. */
  createBilling(httpClient: AxiosInstance): Billing;
  createDatabaseAdapter(options: DatabaseAdapterOptions): DatabaseAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
