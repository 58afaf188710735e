import type {AppErrorCode} from '../api/errors';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** The server refused the token. The queue is paused until the next sign-in. */
  isSessionExpired: boolean;
  /** The current company's event stream is connected. */
  isLive: boolean;
  lastSyncedAt: number | null;
  /** Why the last sync failed as a whole. An operation's own error is on its SyncOp. */
  errorCode: AppErrorCode | null;
  nextRetryAt: number | null;
}
