import type {StyleProp, ViewStyle} from 'react-native';
import type {FileMetadata, FileRef} from './files';

export interface SharedFile extends FileMetadata {
  file: FileRef;
  /** The subject, when the user picks a mail app. */
  subject?: string;
}

/**
 * The system's share sheet. Both methods also resolve when the user cancels.
 * iOS drops a sheet that is presented while a modal is closing.
 */
export interface Share {
  shareFile(sharedFile: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface DocumentRequest {
  /** `table` offers workbooks, CSV and plain text. It filters, and validates nothing. */
  kind: 'pdf' | 'table';
  maxSizeBytes: number;
}

export interface PickedDocument {
  /** A copy in the cache, which the caller moves or removes. */
  file: FileRef;
  fileName: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /**
   * Resolves with null when the user cancels. Rejects with `FileTooLargeError`,
   * `StorageFullError`, or another error when the file cannot be read.
   */
  pickDocument(request: DocumentRequest): Promise<PickedDocument | null>;
}

/** `password` stands for both a missing and a wrong password. */
export type PdfFailure = 'password' | 'unreadable';

export interface PdfViewProps {
  file: FileRef;
  password?: string;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number) => void;
  onFailure: (failure: PdfFailure) => void;
  style?: StyleProp<ViewStyle>;
}
