import {randomBytes} from 'node:crypto';
import {runPythonModule} from './python';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost:5432/ronda_development';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

/** Creates the database of DATABASE_URL unless it exists. */
export function createDevelopmentDatabase(): void {
  runPythonModule(['dev.server.databases', 'create'], {DATABASE_URL});
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  dropDatabase: () => void;
}

/** Creates an empty database on the server of DATABASE_URL. */
export function createTemporaryDatabase(): TemporaryDatabase {
  const name = `ronda_temporary_${randomBytes(6).toString('hex')}`;
  const runAction = (action: string) =>
    runPythonModule(['dev.server.databases', action, '--name', name], {
      DATABASE_URL,
    });
  return {
    name,
    url: runAction('create').trim(),
    dropDatabase: () => runAction('drop'),
  };
}
