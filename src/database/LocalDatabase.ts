import {Database, Model, Q} from '@nozbe/watermelondb';
import type {DatabaseAdapter, Query} from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import {
  asyncScheduler,
  distinctUntilChanged,
  filter,
  identity,
  map,
  scan,
  Subject,
  throttleTime,
} from 'rxjs';
import type {Observable} from 'rxjs';
import type {Scheduler} from '../services/system';
import {Batch} from './Batch';
import {isSameResult} from './isSameResult';
import {refetchOnChange} from './refetchOnChange';
import type {BaseRow, Table} from './table';
import {TimeSlicer} from './TimeSlicer';

const CHUNK_ROW_COUNT = 200;

function reuseUnchangedRows<Row extends BaseRow>(
  previousRows: Row[],
  rows: Row[],
): Row[] {
  const previousById = new Map(previousRows.map(row => [row.id, row]));
  return rows.map(row => {
    const previousRow = previousById.get(row.id);
    return previousRow && isSameResult(previousRow, row) ? previousRow : row;
  });
}

/**
 * One user's WatermelonDB database, read and written as immutable rows.
 *
 * It creates no `Model` instances, because WatermelonDB caches each one for the
 * life of the process and keeps its mutations when a batch fails.
 */
export class LocalDatabase {
  readonly timeSlicer: TimeSlicer;
  private readonly watermelon: Database;
  private readonly changedTableNames = new Subject<Set<string>>();
  /** WatermelonDB's own queue advances on a timer, which can pause in the background. */
  private readonly runExclusively = pLimit(1);
  private readonly runRefetch = pLimit(1);

  constructor(adapter: DatabaseAdapter, scheduler: Scheduler) {
    this.timeSlicer = new TimeSlicer(scheduler);
    const modelClasses = Object.keys(adapter.schema.tables).map(
      name =>
        class extends Model {
          static table = name;
        },
    );
    this.watermelon = new Database({adapter, modelClasses});
  }

  async fetchRows<Row extends BaseRow>(
    table: Table<Row>,
    ...clauses: Q.Clause[]
  ): Promise<Row[]> {
    const storedRows = await this.buildQuery(table, clauses).unsafeFetchRaw();
    return storedRows.map(table.decodeRow);
  }

  /**
   * Like `fetchRows`, but yields between chunks. `clauses` must sort. A write between two
   * chunks can make it miss a row, so use it in a query that such a write fetches again.
   */
  async fetchRowsInChunks<Row extends BaseRow>(
    table: Table<Row>,
    ...clauses: Q.Clause[]
  ): Promise<Row[]> {
    const rowsById = new Map<string, Row>();
    for (let offset = 0; ; offset += CHUNK_ROW_COUNT) {
      const rows = await this.fetchRows(
        table,
        ...clauses,
        Q.skip(offset),
        Q.take(CHUNK_ROW_COUNT),
      );
      rows.forEach(row => rowsById.set(row.id, row));
      if (rows.length < CHUNK_ROW_COUNT) {
        return [...rowsById.values()];
      }
      await this.timeSlicer.yieldIfExpired();
    }
  }

  async fetchRowsById<Row extends BaseRow>(
    table: Table<Row>,
    ids: string[],
  ): Promise<Map<string, Row>> {
    const rows = ids.length
      ? await this.fetchRows(table, Q.where('id', Q.oneOf([...new Set(ids)])))
      : [];
    return new Map(rows.map(row => [row.id, row]));
  }

  async findRow<Row extends BaseRow>(
    table: Table<Row>,
    id: string,
  ): Promise<Row | null> {
    const [row] = await this.fetchRows(table, Q.where('id', id));
    return row ?? null;
  }

  async requireRow<Row extends BaseRow>(
    table: Table<Row>,
    id: string,
  ): Promise<Row> {
    const row = await this.findRow(table, id);
    if (!row) {
      throw new Error(`Table ${table.schema.name} has no row with id ${id}`);
    }
    return row;
  }

  async hasRow(table: Table<BaseRow>, id: string): Promise<boolean> {
    return (await this.countRows(table, Q.where('id', id))) > 0;
  }

  fetchIds(table: Table<BaseRow>, ...clauses: Q.Clause[]): Promise<string[]> {
    return this.buildQuery(table, clauses).fetchIds();
  }

  countRows(table: Table<BaseRow>, ...clauses: Q.Clause[]): Promise<number> {
    return this.buildQuery(table, clauses).fetchCount();
  }

  /** Emits after each commit, before any refetch that it causes. */
  observeCommits(): Observable<unknown> {
    return this.changedTableNames.asObservable();
  }

  /**
   * Emits the result of `fetchResult` now, and whenever a write to `tables` changes it.
   * With `minIntervalMs`, a run of writes causes at most one fetch per interval.
   */
  observeResult<Result>(
    tables: Table<BaseRow>[],
    fetchResult: () => Promise<Result>,
    minIntervalMs?: number,
  ): Observable<Result> {
    const changes = this.changedTableNames.pipe(
      filter(names => tables.some(table => names.has(table.schema.name))),
      minIntervalMs
        ? throttleTime(minIntervalMs, asyncScheduler, {trailing: true})
        : identity,
    );
    return refetchOnChange(changes, fetchResult, this.queueRefetch).pipe(
      distinctUntilChanged<Result>(isSameResult),
    );
  }

  /** An unchanged row keeps its identity between emissions, which suits `memo`. */
  observeRows<Row extends BaseRow>(
    table: Table<Row>,
    ...clauses: Q.Clause[]
  ): Observable<Row[]> {
    return this.observeResult([table], () =>
      this.fetchRows(table, ...clauses),
    ).pipe(scan<Row[]>(reuseUnchangedRows));
  }

  observeRow<Row extends BaseRow>(
    table: Table<Row>,
    id: string | null,
  ): Observable<Row | null> {
    return this.observeRows(table, Q.where('id', id)).pipe(
      map(([row]) => row ?? null),
    );
  }

  observeCount(
    table: Table<BaseRow>,
    ...clauses: Q.Clause[]
  ): Observable<number> {
    return this.observeResult([table], () => this.countRows(table, ...clauses));
  }

  /**
   * Runs `fillBatch` while no other writer runs, then commits its rows in one
   * transaction. Reads inside it see committed rows only. Calls must not nest.
   */
  writeBatch<Result>(
    fillBatch: (batch: Batch) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.runExclusively(async () => {
      const batch = new Batch(this);
      const result = await fillBatch(batch);
      const operations = await batch.buildOperations();
      if (operations.length > 0) {
        await this.watermelon.adapter.batch(operations);
        this.changedTableNames.next(
          new Set(operations.map(([, name]) => name)),
        );
      }
      return result;
    });
  }

  deleteAllRows(): Promise<void> {
    const {watermelon} = this;
    return this.runExclusively(() =>
      watermelon.write(() => watermelon.unsafeResetDatabase()),
    );
  }

  /** Refetches run one at a time, so that the thread can yield between any two. */
  private readonly queueRefetch = (
    refetchResult: () => Promise<void>,
  ): void => {
    void this.runRefetch(async () => {
      await this.timeSlicer.yieldIfExpired();
      await refetchResult();
    });
  };

  private buildQuery(table: Table<BaseRow>, clauses: Q.Clause[]): Query<Model> {
    return this.watermelon.get(table.schema.name).query(clauses);
  }
}
