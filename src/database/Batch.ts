import {Q} from '@nozbe/watermelondb';
import type {BatchOperation} from '@nozbe/watermelondb/adapters/type';
import type {LocalDatabase} from './LocalDatabase';
import type {BaseRow, Table} from './table';

/** Adds a caller's own rows to the batch of a write. */
export type BatchExtension = (batch: Batch) => void | Promise<void>;

/** The rows that one transaction writes. For each id, the last call wins. */
export class Batch {
  /** A null row is a deletion. */
  private readonly rowsByTable = new Map<
    Table<BaseRow>,
    Map<string, BaseRow | null>
  >();

  constructor(readonly database: LocalDatabase) {}

  /** Inserts `row`, or replaces the row that has its id. */
  putRow<Row extends BaseRow>(table: Table<Row>, row: NoInfer<Row>): void {
    this.getRows(table).set(row.id, row);
  }

  deleteRow(table: Table<BaseRow>, id: string): void {
    this.getRows(table).set(id, null);
  }

  async deleteRows(
    table: Table<BaseRow>,
    ...clauses: Q.Clause[]
  ): Promise<void> {
    const ids = await this.database.fetchIds(table, ...clauses);
    ids.forEach(id => this.deleteRow(table, id));
  }

  getPutRows<Row extends BaseRow>(table: Table<Row>): Row[] {
    const rows = this.rowsByTable.get(table)?.values() ?? [];
    return [...rows].filter(row => row !== null) as Row[];
  }

  getPutIds(table: Table<BaseRow>): string[] {
    return this.getPutRows(table).map(row => row.id);
  }

  /** Returns the ids of the rows that are put or deleted. */
  getChangedIds(table: Table<BaseRow>): string[] {
    return [...(this.rowsByTable.get(table)?.keys() ?? [])];
  }

  /** Reads rows as they will be once this batch is committed. */
  async fetchRowsById<Row extends BaseRow>(
    table: Table<Row>,
    ids: string[],
  ): Promise<Map<string, Row>> {
    const batchRows = this.rowsByTable.get(table);
    const rows = await this.database.fetchRowsById(
      table,
      ids.filter(id => !batchRows?.has(id)),
    );
    for (const id of ids) {
      const row = batchRows?.get(id);
      if (row) {
        rows.set(id, row as Row);
      }
    }
    return rows;
  }

  async buildOperations(): Promise<BatchOperation[]> {
    const operationsByTable: BatchOperation[][] = [];
    for (const [table, rows] of this.rowsByTable) {
      const {name} = table.schema;
      const putIds = this.getPutIds(table);
      const existingIds = new Set(
        await this.database.fetchIds(table, Q.where('id', Q.oneOf(putIds))),
      );
      operationsByTable.push(
        await this.database.timeSlicer.mapItems(rows, ([id, row]) => {
          if (!row) {
            return ['destroyPermanently', name, id];
          }
          const type = existingIds.has(id) ? 'update' : 'create';
          return [type, name, table.encodeRow(row)];
        }),
      );
    }
    return operationsByTable.flat();
  }

  private getRows(table: Table<BaseRow>): Map<string, BaseRow | null> {
    const rows = this.rowsByTable.get(table) ?? new Map();
    this.rowsByTable.set(table, rows);
    return rows;
  }
}
