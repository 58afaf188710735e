import {defineTable} from '../table';

/** The last PDF that this phone fetched of a visit, with one choice of options. */
export interface ReportCopyRow {
  id: string;
  /** The name that a recipient sees. */
  fileName: string;
  revision: number;
  receivedMediaCount: number;
  fetchedAt: number;
}

export const reportCopiesTable = defineTable<ReportCopyRow>({
  name: 'reportCopies',
  columns: {
    fileName: 'string',
    revision: 'number',
    receivedMediaCount: 'number',
    fetchedAt: 'number',
  },
});
