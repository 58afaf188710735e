import path from 'node:path';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type {DatabaseAdapterOptions} from '../../services';

/** Real SQLite files under `directory`, whose writes a test can make fail. */
export function createTestDatabases(directory: string) {
  let isFull = false;

  function createDatabaseAdapter(options: DatabaseAdapterOptions) {
    const adapter = new SQLiteAdapter({
      ...options,
      dbName: path.join(directory, `${options.dbName}.db`),
    });
    const applyBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) =>
      isFull
        ? callback({error: new Error('database or disk is full')})
        : applyBatch(operations, callback);
    return adapter;
  }

  function setDatabaseFull(isDatabaseFull: boolean) {
    isFull = isDatabaseFull;
  }

  return {createDatabaseAdapter, setDatabaseFull};
}
