import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type {DatabaseAdapterOptions} from '../../src/services';
import {getDeviceState} from './deviceState';

const AUTOSAVE_INTERVAL_MS = 50;

interface Loki {
  saveDatabase(callback: (error?: Error) => void): void;
}

class PreviewAdapter extends LokiJSAdapter {
  override batch(
    ...[operations, callback]: Parameters<LokiJSAdapter['batch']>
  ): void {
    if (getDeviceState().isDatabaseFull) {
      callback({error: new Error('database or disk is full')});
    } else {
      super.batch(operations, callback);
    }
  }
}

const adaptersByName = new Map<string, LokiJSAdapter>();

export function createLokiAdapter(
  options: DatabaseAdapterOptions,
): LokiJSAdapter {
  const adapter = new PreviewAdapter({
    ...options,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: {autosaveInterval: AUTOSAVE_INTERVAL_MS},
  });
  adaptersByName.set(options.dbName, adapter);
  return adapter;
}

function saveDatabase(adapter: LokiJSAdapter): Promise<void> {
  return new Promise((resolve, reject) => {
    adapter.unsafeExecute(
      {
        loki: (loki: Loki) =>
          loki.saveDatabase(error => (error ? reject(error) : resolve())),
      },
      result => 'error' in result && reject(result.error),
    );
  });
}

/** LokiJS saves on a timer, whereas SQLite on the phone saves with each write. */
export async function saveDatabases(): Promise<void> {
  await Promise.all([...adaptersByName.values()].map(saveDatabase));
}
