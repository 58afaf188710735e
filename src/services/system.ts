export type Unsubscribe = () => void;

export interface BuildConfig {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface Connectivity {
  /** Whether the phone has a network. The server may still be unreachable. */
  isOnline(): boolean;
  /** Calls `listener` on each change, not on subscription. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** `inactive` is iOS under the app switcher or a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getStatus(): AppStatus;
  /** Calls `listener` on each change, not on subscription. */
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface BackgroundFetch {
  /**
   * Runs `task` when the system wakes the running app in the background: at
   * most every 15 minutes, for about 30 seconds.
   */
  subscribe(task: () => Promise<void>): Unsubscribe;
}

export interface Scheduler {
  /**
   * Resolves once the JavaScript thread has handled its pending input and rendering.
   * Unlike a timer, it also resolves while the app is in the background.
   */
  waitForIdle(): Promise<void>;
}

export interface Locale {
  /** Returns the separator on the phone's decimal keypad. */
  getDecimalSeparator(): string;
  /** Returns ISO 639-1 codes, in the user's order of preference. */
  getLanguageCodes(): string[];
  /** Returns an IANA name, such as `America/Chicago`. */
  getTimeZone(): string;
}

/** Each method resolves with false when no app handles the link. */
export interface Links {
  openSettings(): Promise<boolean>;
  openDialer(phoneNumber: string): Promise<boolean>;
  openMailComposer(emailAddress: string): Promise<boolean>;
}

export type HapticEffect =
  'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface Splash {
  hide(): Promise<void>;
}

/** The picker is a modal that is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The initial selection, in the phone's time zone. */
  value: Date;
  /** A BCP 47 tag. Android's picker follows the system's language instead. */
  locale: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
