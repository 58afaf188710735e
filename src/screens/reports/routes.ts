import type {FileRef} from '../../services';

export type ReportRoutes = {
  /** Shows an attachment or a local file. `title` is also its name when shared. */
  PdfViewer: {title: string} & ({mediaId: string} | {file: FileRef});
  SendReport: {visitId: string};
};
