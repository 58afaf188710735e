import type {ChangePage} from '../../types';
import type {Batch} from '../Batch';
import type {EntityName} from '../syncOps/operationLinks';
import type {SyncOp} from '../syncOps/table';
import type {BaseRow, Table} from '../table';
import type {SyncedRow} from './syncedRow';

export type PulledRecords = Partial<ChangePage> & {companyId: string};

/** What changes in one transaction: the queue, the server's records, or both. */
export interface RecordUpdate {
  savedOps?: SyncOp[];
  deletedOps?: SyncOp[];
  pulled?: PulledRecords;
}

/** How one kind of record is pulled, changed by operations and stored. */
export interface SyncedEntity<
  Value extends BaseRow,
  Row extends SyncedRow<Value>,
> {
  name: EntityName;
  table: Table<Row>;
  selectRecords(pulled: PulledRecords): Value[] | undefined;
  /**
   * A pure function. It must be idempotent, because a pull can deliver an
   * operation's result before its acknowledgement arrives.
   */
  applyOperation(
    record: Value | null,
    syncOp: SyncOp,
    recordId: string,
  ): Value | null;
  /** Adds the columns that queries filter and sort on. */
  addColumns(rows: SyncedRow<Value>[], batch: Batch): Row[] | Promise<Row[]>;
  /** The `rootId` of the record's operations, when it is not the record's id. */
  getRootId?(record: Value): string;
  /** Finds the rows that copy columns from other rows in `batch`. */
  fetchDependentIds?(batch: Batch): Promise<string[]>;
}
