import type {ErrorCode, Photo} from '../../types';
import {defineTable} from '../table';

export type MediaKind = 'photo' | 'pdf' | 'logo';

/** One answer of a draft. */
export interface AnswerTarget {
  draftId: string;
  fieldId: string;
  instanceId: string | null;
}

/** The note that is being written on a follow-up. */
export interface NoteTarget {
  followUpId: string;
}

export type PhotoTarget = AnswerTarget | NoteTarget;

/** Photos that can still be changed: those of one target, or of a whole draft. */
export type PhotoScope = PhotoTarget | {draftId: string};

export function getHolderId(scope: PhotoScope): string {
  return 'draftId' in scope ? scope.draftId : scope.followUpId;
}

/** A shot or a library picture that is not resized yet. Its id becomes the media id. */
export interface Capture {
  id: string;
  /** The draft or follow-up of `target`. */
  holderId: string;
  sequence: number;
  target: PhotoTarget;
  details: Pick<Photo, 'takenAt' | 'lat' | 'lng' | 'source'>;
}

/** A file that was made on this phone. Its id is the media id. */
export interface MediaFile {
  id: string;
  kind: MediaKind;
  /** The draft or follow-up that keeps the file until an operation names it. */
  holderId: string | null;
  /** The metadata of a note's photo, which has no draft to live in. */
  notePhoto: Photo | null;
  sha256: string;
  sizeBytes: number;
  storedAt: number;
  uploadState: 'pending' | 'done' | 'failed';
  errorCode: ErrorCode | null;
  confirmedAt: number | null;
}

/** Records that an operation names a file, whose bytes follow once it is acknowledged. */
export interface Upload {
  id: string;
  mediaId: string;
  operationId: string;
  companyId: string;
  /** The visit, follow-up or company that the file belongs to. */
  ownerId: string;
}

export const capturesTable = defineTable<Capture>({
  name: 'captures',
  columns: {
    holderId: 'string',
    sequence: 'number',
    target: 'json',
    details: 'json',
  },
});

export const mediaFilesTable = defineTable<MediaFile>({
  name: 'mediaFiles',
  columns: {
    kind: 'string',
    holderId: 'nullableString',
    notePhoto: 'json',
    sha256: 'string',
    sizeBytes: 'number',
    storedAt: 'number',
    uploadState: 'string',
    errorCode: 'nullableString',
    confirmedAt: 'nullableNumber',
  },
  indexes: [['uploadState'], ['holderId']],
});

export const uploadsTable = defineTable<Upload>({
  name: 'uploads',
  columns: {
    mediaId: 'string',
    operationId: 'string',
    companyId: 'string',
    ownerId: 'string',
  },
  indexes: [['mediaId'], ['operationId'], ['ownerId']],
});

export const mediaTables = [capturesTable, mediaFilesTable, uploadsTable];
