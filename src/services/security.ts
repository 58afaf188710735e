/** Holds the session token. It is readable while the phone is locked. */
export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export type BiometryKind = 'face' | 'fingerprint' | 'iris';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/**
 * `unavailable` means that the phone cannot verify its owner at all, as after
 * its passcode was removed. Retrying does not help.
 */
export type BiometricResult =
  'verified' | 'canceled' | 'failed' | 'unavailable';

export interface Biometrics {
  /** Resolves with null when no face or fingerprint is enrolled. */
  getEnrolledKind(): Promise<BiometryKind | null>;
  /** Prompts, with the phone's passcode as the fallback. It never rejects. */
  verifyOwner(prompt: BiometricPrompt): Promise<BiometricResult>;
}

export interface AppSwitcher {
  /**
   * Blanks the app's card in Android's recent apps. iOS has no such setting:
   * there the app covers its own screen while its status is not `active`.
   */
  setContentHidden(isHidden: boolean): void;
}
