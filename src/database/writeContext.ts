import type {DraftStore} from './drafts/DraftStore';
import type {LocalDatabase} from './LocalDatabase';

export interface Clock {
  /** Returns the device's time in epoch milliseconds. */
  now(): number;
}

/** The part of a session that a write needs. */
export interface WriteContext {
  userId: string;
  database: LocalDatabase;
  drafts: DraftStore;
  clock: Clock;
  requestSync(): void;
}

export function formatTimestamp(epochMilliseconds: number): string {
  return new Date(epochMilliseconds).toISOString();
}
