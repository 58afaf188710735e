import {BehaviorSubject} from 'rxjs';
import {saveSetting} from '../database/settings';
import type {WriteContext} from '../database/writeContext';
import type {BiometricPrompt, BiometricResult} from '../services/security';
import type {AppStatus, Unsubscribe} from '../services/system';
import type {Services} from '../services/types';

export const LOCK_DELAY_MS = 60_000;

export interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
  isAppActive: boolean;
  /** Set once per lock, because the system's prompt itself leaves and reenters the app. */
  shouldPrompt: boolean;
}

/** Locks a session when the app opens, and after `LOCK_DELAY_MS` in the background. */
export class AppLock {
  readonly state: BehaviorSubject<AppLockState>;
  private backgroundedAt: number | null = null;
  private pendingResult: Promise<BiometricResult> | null = null;
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly context: Pick<WriteContext, 'clock' | 'database'>,
    private readonly services: Pick<Services, 'appLifecycle' | 'biometrics'>,
    isEnabled: boolean,
  ) {
    this.state = new BehaviorSubject<AppLockState>({
      isEnabled,
      isLocked: isEnabled,
      isAppActive: services.appLifecycle.getStatus() === 'active',
      shouldPrompt: isEnabled,
    });
  }

  startWatching(): void {
    this.unsubscribe = this.services.appLifecycle.subscribe(status =>
      this.handleAppStatus(status),
    );
  }

  stopWatching(): void {
    this.unsubscribe?.();
  }

  /** Changes the setting once the phone's owner has confirmed it. */
  async setEnabled(
    isEnabled: boolean,
    prompt: BiometricPrompt,
  ): Promise<BiometricResult> {
    const result = await this.verifyOwner(prompt);
    if (result === 'verified' || (result === 'unavailable' && !isEnabled)) {
      await saveSetting(this.context.database, 'isAppLockOn', isEnabled);
      this.updateState({isEnabled});
    }
    return result;
  }

  /** A phone that can no longer verify anyone unlocks too, so that unsent work stays reachable. */
  async verifyOwner(prompt: BiometricPrompt): Promise<BiometricResult> {
    this.updateState({shouldPrompt: false});
    this.pendingResult ??= this.services.biometrics.verifyOwner(prompt);
    const result = await this.pendingResult;
    this.pendingResult = null;
    if (result === 'verified' || result === 'unavailable') {
      this.releaseLock();
    }
    return result;
  }

  releaseLock(): void {
    // Android's passcode screen keeps the app in the background for as long as it is open.
    this.backgroundedAt &&= this.context.clock.now();
    this.updateState({isLocked: false, shouldPrompt: false});
  }

  private handleAppStatus(status: AppStatus): void {
    const now = this.context.clock.now();
    if (status === 'background') {
      this.backgroundedAt ??= now;
    }
    if (status === 'active' && this.backgroundedAt !== null) {
      // Setting the phone's clock back must not skip the lock.
      const elapsedMs = Math.abs(now - this.backgroundedAt);
      this.backgroundedAt = null;
      if (this.state.value.isEnabled && elapsedMs >= LOCK_DELAY_MS) {
        this.updateState({isLocked: true, shouldPrompt: true});
      }
    }
    this.updateState({isAppActive: status === 'active'});
  }

  private updateState(changes: Partial<AppLockState>): void {
    this.state.next({...this.state.value, ...changes});
  }
}
