import {map} from 'rxjs';
import type {Observable} from 'rxjs';
import type {Account, Language, Template} from '../types';
import type {LocalDatabase} from './LocalDatabase';
import {defineTable} from './table';

/** The single values that one user's database holds. */
interface Settings {
  /** Changes whenever the user's memberships or entitlement do. */
  accessSummary: string;
  account: Account;
  deviceId: string;
  /** The server epoch under which this phone's operations were acknowledged. */
  epoch: string;
  isAppLockOn: boolean;
  /** When a sync last completed, by the device's clock. */
  lastSyncedAt: number;
  selectedCompanyId: string;
  templates: Template[];
  templatesVersion: string;
  /** A choice of language that the server does not have yet. */
  unsentLanguage: Language;
}

interface SettingRow {
  id: string;
  value: unknown;
}

export const settingsTable = defineTable<SettingRow>({
  name: 'settings',
  columns: {value: 'json'},
});

function getValue<Value>(row: SettingRow | null): Value | null {
  return (row?.value ?? null) as Value | null;
}

export async function findSetting<Key extends keyof Settings>(
  database: LocalDatabase,
  key: Key,
): Promise<Settings[Key] | null> {
  return getValue(await database.findRow(settingsTable, key));
}

export function observeSetting<Key extends keyof Settings>(
  database: LocalDatabase,
  key: Key,
): Observable<Settings[Key] | null> {
  return database
    .observeRow(settingsTable, key)
    .pipe(map(getValue<Settings[Key]>));
}

export function saveSetting<Key extends keyof Settings>(
  database: LocalDatabase,
  key: Key,
  value: Settings[Key] | null,
): Promise<void> {
  return database.writeBatch(batch =>
    batch.putRow(settingsTable, {id: key, value}),
  );
}
