import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type {Operation} from '../../types';
import {listUserFiles} from '../photos';
import {USER_ID} from '../records';
import {createTestPhone, restartPhone} from '../testSession';
import type {TestPhone, TestSession} from '../testSession';

/** What must survive an upgrade. */
export interface UnsentWork {
  pendingOperations: Operation[];
  refusedOperation: Operation;
  /** The SHA-256 of each file that awaits its upload, by media id. */
  digests: Record<string, string>;
  draft: {id: string; stepId: string | null; content: object};
  formDraft: {id: string; definition: object};
}

interface StoredPhone {
  token: string;
  /** Base64 content, by path in the documents directory. */
  files: Record<string, string>;
  work: UnsentWork;
}

interface SchemaEntry {
  type: string;
  name: string;
  sql: string;
}

function withSqlite<Result>(
  {services}: TestPhone,
  callback: (sqlite: Sqlite.Database) => Result,
) {
  const sqlite = new Sqlite(
    path.join(services.device.directory, `ronda-${USER_ID}.db`),
  );
  try {
    return callback(sqlite);
  } finally {
    sqlite.close();
  }
}

function selectValues(sqlite: Sqlite.Database, query: string) {
  return sqlite.prepare<[], string>(query).pluck().all();
}

function dumpRows(sqlite: Sqlite.Database, tableName: string) {
  const literals = selectValues(
    sqlite,
    `SELECT name FROM pragma_table_info('${tableName}')`,
  ).map(columnName => `quote("${columnName}")`);
  return selectValues(
    sqlite,
    `SELECT concat_ws(', ', ${literals}) FROM "${tableName}"`,
  ).map(values => `INSERT INTO "${tableName}" VALUES (${values})`);
}

function dumpDatabase(sqlite: Sqlite.Database) {
  const statements = sqlite
    .prepare<[], SchemaEntry>('SELECT * FROM sqlite_schema WHERE sql NOTNULL')
    .all()
    .flatMap(({type, name, sql}) =>
      type === 'table' ? [sql, ...dumpRows(sqlite, name)] : [sql],
    );
  const version = sqlite.pragma('user_version', {simple: true});
  return [`PRAGMA user_version = ${version}`, ...statements, ''].join(';\n');
}

/** Returns `table.column` and `index.column` for the whole database. */
export function listColumns(phone: TestPhone) {
  return withSqlite(phone, sqlite =>
    ['pragma_table_info', 'pragma_index_info'].flatMap(pragmaName =>
      selectValues(
        sqlite,
        `SELECT entry.name || '.' || info.name
         FROM sqlite_schema AS entry, ${pragmaName}(entry.name) AS info ORDER BY 1`,
      ),
    ),
  );
}

export function listStoredVersions() {
  return fs
    .readdirSync(__dirname, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(({name}) => name);
}

export async function storePhone(
  version: string,
  phone: TestSession,
  work: UnsentWork,
) {
  const {device, keychain} = phone.services;
  const files = (await listUserFiles(phone)).map(({file}) => [
    file.path,
    device.readFile(file).toString('base64'),
  ]);
  const token = await keychain.getToken();
  const directory = path.join(__dirname, version);
  fs.mkdirSync(directory, {recursive: true});
  fs.writeFileSync(
    path.join(directory, 'database.sql'),
    withSqlite(phone, dumpDatabase),
  );
  fs.writeFileSync(
    path.join(directory, 'phone.json'),
    JSON.stringify({token, files: Object.fromEntries(files), work}),
  );
}

/** Returns an offline phone as release `version` left it, before the app has started. */
export async function loadStoredPhone(version: string) {
  const readText = (fileName: string) =>
    fs.readFileSync(path.join(__dirname, version, fileName), 'utf8');
  const {token, files, work}: StoredPhone = JSON.parse(readText('phone.json'));
  const phone = await createTestPhone();
  withSqlite(phone, sqlite => sqlite.exec(readText('database.sql')));
  await phone.services.keychain.setToken(token);
  for (const [filePath, content] of Object.entries(files)) {
    phone.services.device.writeFile(
      {root: 'documents', path: filePath},
      Buffer.from(content, 'base64'),
    );
  }
  return {...(await restartPhone(phone)), work};
}
