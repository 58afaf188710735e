import {tableSchema} from '@nozbe/watermelondb';
import type {ColumnSchema, RawRecord, TableSchema} from '@nozbe/watermelondb';
import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';

export interface BaseRow {
  id: string;
}

export type StoredRow = BaseRow & Record<string, unknown>;

const COLUMN_SCHEMAS = {
  string: {type: 'string'},
  nullableString: {type: 'string', isOptional: true},
  number: {type: 'number'},
  nullableNumber: {type: 'number', isOptional: true},
  boolean: {type: 'boolean'},
  json: {type: 'string'},
} satisfies Record<string, Omit<ColumnSchema, 'name'>>;

type ColumnType = keyof typeof COLUMN_SCHEMAS;

export type Columns<Row> = Record<Exclude<keyof Row, 'id'>, ColumnType>;

type IndexColumn<Name extends string> = Name | `${Name} desc`;

export interface Table<Row extends BaseRow> {
  schema: TableSchema;
  encodeRow(row: Row): RawRecord;
  decodeRow(storedRow: StoredRow): Row;
}

const storedRows = new WeakMap<object, StoredRow>();

/** Returns the stored form of a row that was read from the database. */
export function getStoredRow(row: object): StoredRow | undefined {
  return storedRows.get(row);
}

/** Defines `key` so that `json` is parsed on first access, and only once. */
function defineLazyProperty(row: object, key: string, json: string): void {
  let value: unknown;
  Object.defineProperty(row, key, {
    enumerable: true,
    get: () => (value ??= JSON.parse(json)),
  });
}

/** WatermelonDB filters every query on `_status`, so a covering index needs it. */
function buildIndexSql(tableName: string, indexColumns: string[]): string {
  const indexName = [tableName, ...indexColumns].join('_').replace(/ /g, '_');
  const columnList = [...indexColumns, '_status'].map(column =>
    column.replace(/^\w+/, name => `"${name}"`),
  );
  return `create index "${indexName}" on "${tableName}" (${columnList.join(', ')});`;
}

/** Declares a table whose columns have the names of the properties of `Row`. */
export function defineTable<Row extends BaseRow>(options: {
  name: string;
  columns: Columns<Row>;
  indexes?: IndexColumn<keyof Row & string>[][];
}): Table<Row> {
  const {name, indexes = []} = options;
  // Babel compiles the destructuring of a pair to an iterator, which is slow for every cell of every row.
  const columns = Object.entries<ColumnType>(options.columns).map(
    ([key, type]) => ({key, type}),
  );
  const schema = tableSchema({
    name,
    columns: columns.map(({key, type}) => ({
      name: key,
      ...COLUMN_SCHEMAS[type],
    })),
    unsafeSql: sql =>
      sql + indexes.map(index => buildIndexSql(name, index)).join(''),
  });

  function encodeRow(row: Row): RawRecord {
    const storedRow: StoredRow = {id: row.id};
    for (const {key, type} of columns) {
      const value = row[key as keyof Row];
      storedRow[key] = type === 'json' ? JSON.stringify(value ?? null) : value;
    }
    return sanitizedRaw(storedRow, schema);
  }

  function decodeRow(storedRow: StoredRow): Row {
    const row: StoredRow = {id: storedRow.id};
    for (const {key, type} of columns) {
      const value = storedRow[key];
      if (type === 'json') {
        defineLazyProperty(row, key, String(value));
      } else {
        row[key] = type === 'boolean' ? Boolean(value) : value;
      }
    }
    storedRows.set(row, storedRow);
    return row as BaseRow as Row;
  }

  return {schema, encodeRow, decodeRow};
}
