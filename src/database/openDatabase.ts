import type {Services} from '../services/types';
import {LocalDatabase} from './LocalDatabase';
import {migrations} from './migrations';
import {schema} from './schema';
import {settingsTable} from './settings';

/** Opens the database of `userId`, and resolves once it answers a query. */
export function openDatabase(
  services: Pick<Services, 'createDatabaseAdapter' | 'scheduler'>,
  userId: string,
): Promise<LocalDatabase> {
  return new Promise((resolve, reject) => {
    const database = new LocalDatabase(
      services.createDatabaseAdapter({
        dbName: `ronda-${userId}`,
        schema,
        migrations,
        onSetUpError: reject,
      }),
      services.scheduler,
    );
    database.countRows(settingsTable).then(() => resolve(database), reject);
  });
}
