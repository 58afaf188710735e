import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Backend} from './backend';
import {createTemporaryDatabase} from './databases';
import {probePort} from './ports';
import {ProcessGroup} from './processes';

interface TemporaryBackendOptions {
  onOutputLine: (line: string) => void;
  settings?: Record<string, string>;
}

export interface TemporaryBackend {
  backend: Backend;
  /** Stops the processes and deletes the database and the files. */
  disposeBackend: () => Promise<void>;
}

/** Starts a backend for tests or benchmarks, on free ports and a new migrated database. */
export async function startTemporaryBackend({
  onOutputLine,
  settings,
}: TemporaryBackendOptions): Promise<TemporaryBackend> {
  const database = createTemporaryDatabase();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'ronda-backend-'));
  const [api, smtp, mail] = await Promise.all([
    probePort(),
    probePort(),
    probePort(),
  ]);
  const backend = new Backend({
    processes: new ProcessGroup({
      onOutputLine,
      onUnexpectedExit: name => console.error(`The ${name} process exited.`),
    }),
    databaseUrl: database.url,
    dataDirectory,
    taskQueue: database.name,
    ports: {api, smtp, mail},
    // Tests create hundreds of accounts from one address.
    settings: {
      RONDA_BCRYPT_COST: '4',
      RONDA_IP_RATE_LIMIT: '1000000',
      ...settings,
    },
  });

  async function disposeBackend(): Promise<void> {
    await backend.processes.stopAll();
    database.dropDatabase();
    rmSync(dataDirectory, {recursive: true, force: true});
  }

  try {
    backend.runCommand(['migrate']);
    await backend.startAll();
  } catch (error) {
    await disposeBackend();
    throw error;
  }
  return {backend, disposeBackend};
}
