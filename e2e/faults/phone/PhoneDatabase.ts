import type {DatabaseAdapter} from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type {BatchOperation} from '@nozbe/watermelondb/adapters/type';
import logger from '@nozbe/watermelondb/utils/common/logger';
import {fromPromise, toPromise} from '@nozbe/watermelondb/utils/fp/Result';
import type {DatabaseAdapterOptions} from '../../../src/services';

export type CommitBatch = (operations: BatchOperation[]) => Promise<void>;

/** WatermelonDB cannot close a database, so a long run reuses emptied ones. */
const unusedAdapters: SQLiteAdapter[] = [];

logger.silence();

/** An in-memory SQLite database, whose committed rows outlive each run of the app. */
export class PhoneDatabase {
  private adapter?: SQLiteAdapter;

  /** Returns an adapter whose commits go through `wrapCommit`. */
  openAdapter(
    options: DatabaseAdapterOptions,
    wrapCommit: (commitBatch: CommitBatch) => CommitBatch,
  ): DatabaseAdapter {
    const adapter = (this.adapter ??=
      unusedAdapters.pop() ??
      new SQLiteAdapter({...options, dbName: ':memory:'}));
    const commitBatch = wrapCommit(operations =>
      toPromise(callback => adapter.batch(operations, callback)),
    );
    const wrappedAdapter: DatabaseAdapter = Object.create(adapter);
    wrappedAdapter.batch = (operations, callback) =>
      fromPromise(commitBatch(operations), callback);
    return wrappedAdapter;
  }

  async deleteDatabase(): Promise<void> {
    const {adapter} = this;
    if (adapter) {
      await toPromise(callback => adapter.unsafeResetDatabase(callback));
      unusedAdapters.push(adapter);
    }
  }
}
