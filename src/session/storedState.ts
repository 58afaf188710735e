import {v4 as createUuid} from 'uuid';
import type {LocalDatabase} from '../database/LocalDatabase';
import {findSetting, saveSetting} from '../database/settings';
import type {StoredAccount} from '../sync/AccountStore';
import type {Account} from '../types';

/** What a session needs from its database in order to open without a network. */
export interface StoredState extends StoredAccount {
  deviceId: string;
  isAppLockOn: boolean;
  lastSyncedAt: number | null;
  selectedCompanyId: string | null;
}

async function loadDeviceId(database: LocalDatabase): Promise<string> {
  const storedId = await findSetting(database, 'deviceId');
  if (storedId) {
    return storedId;
  }
  const deviceId = createUuid();
  await saveSetting(database, 'deviceId', deviceId);
  return deviceId;
}

export async function loadStoredState(
  database: LocalDatabase,
  account: Account,
): Promise<StoredState> {
  return {
    account,
    deviceId: await loadDeviceId(database),
    isAppLockOn: (await findSetting(database, 'isAppLockOn')) ?? false,
    lastSyncedAt: await findSetting(database, 'lastSyncedAt'),
    selectedCompanyId: await findSetting(database, 'selectedCompanyId'),
    unsentLanguage: await findSetting(database, 'unsentLanguage'),
  };
}
