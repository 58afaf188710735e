import {appSchema, Q} from '@nozbe/watermelondb';
import {shareReplay} from 'rxjs';
import {createTestServices} from '../testing/services';
import {waitUntil} from '../testing/waitUntil';
import {isSameResult} from './isSameResult';
import {LocalDatabase} from './LocalDatabase';
import {migrations} from './migrations';
import {defineTable} from './table';

const table = defineTable({
  name: 'items',
  columns: {label: 'nullableString', isDone: 'boolean', details: 'json'},
  indexes: [['isDone', 'label']],
});
const FIRST_ROW = {id: 'a', label: null, isDone: true, details: {tags: ['x']}};
const SECOND_ROW = {id: 'b', label: "O'Neil", isDone: false, details: null};

async function createDatabase() {
  const schema = appSchema({
    version: migrations.maxVersion,
    tables: [table.schema],
  });
  const {createDatabaseAdapter, scheduler} = createTestServices();
  const database = new LocalDatabase(
    createDatabaseAdapter({dbName: 'test', schema, migrations}),
    scheduler,
  );
  await database.writeBatch(batch => {
    batch.putRow(table, FIRST_ROW);
    batch.putRow(table, SECOND_ROW);
  });
  return database;
}

afterEach(() => jest.useRealTimers());

it('reads back each type of column', async () => {
  const database = await createDatabase();

  expect(await database.fetchRows(table, Q.sortBy('id'))).toEqual([
    FIRST_ROW,
    SECOND_ROW,
  ]);
});

it('reads every row in order when the result spans several chunks', async () => {
  const database = await createDatabase();
  const ids = Array.from({length: 450}, (_, index) => `row${1000 + index}`);
  await database.writeBatch(batch =>
    ids.forEach(id => batch.putRow(table, {...FIRST_ROW, id})),
  );

  const rows = await database.fetchRowsInChunks(table, Q.sortBy('id'));

  expect(rows.map(row => row.id)).toEqual(['a', 'b', ...ids]);
});

it('writes nothing when the writer throws', async () => {
  const database = await createDatabase();

  const write = database.writeBatch(batch => {
    batch.deleteRow(table, 'a');
    throw new Error('Interrupted');
  });

  await expect(write).rejects.toThrow('Interrupted');
  expect(await database.countRows(table)).toBe(2);
});

it('lets each writer read what the one before it wrote', async () => {
  const database = await createDatabase();
  const appendLabel = suffix =>
    database.writeBatch(async batch => {
      const row = await database.requireRow(table, 'b');
      batch.putRow(table, {...row, label: row.label + suffix});
    });

  await Promise.all([appendLabel('1'), appendLabel('2')]);

  expect(await database.findRow(table, 'b')).toMatchObject({label: "O'Neil12"});
});

it('keeps the identity of an observed row while another one changes', async () => {
  const database = await createDatabase();
  const rows = database.observeRows(table, Q.sortBy('id')).pipe(shareReplay(1));
  const rowsBefore = await waitUntil(rows, Boolean);

  await database.writeBatch(batch =>
    batch.putRow(table, {...SECOND_ROW, isDone: true}),
  );

  const rowsAfter = await waitUntil(rows, ([, second]) => second.isDone);
  expect(rowsAfter[0]).toBe(rowsBefore[0]);
});

it('fetches once per minimum interval during a run of writes, and emits the last', async () => {
  const database = await createDatabase();
  jest.useFakeTimers();
  const countRows = jest.fn(() => database.countRows(table));
  const counts = database.observeResult([table], countRows, 500);
  const lastCount = waitUntil(counts, count => count === 7);

  for (const id of ['c', 'd', 'e', 'f', 'g']) {
    await database.writeBatch(batch => batch.putRow(table, {...FIRST_ROW, id}));
  }
  expect(countRows).toHaveBeenCalledTimes(2);
  jest.advanceTimersByTime(500);

  expect(await lastCount).toBe(7);
  expect(countRows).toHaveBeenCalledTimes(3);
});

it('tells results apart by the JSON inside their rows', async () => {
  const database = await createDatabase();
  const fetchResult = async () => [{row: await database.findRow(table, 'a')}];
  const resultBefore = await fetchResult();
  expect(isSameResult(resultBefore, await fetchResult())).toBe(true);

  await database.writeBatch(batch =>
    batch.putRow(table, {...FIRST_ROW, details: {tags: ['y']}}),
  );

  expect(isSameResult(resultBefore, await fetchResult())).toBe(false);
});
