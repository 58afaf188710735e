import {Model, tableSchema} from '@nozbe/watermelondb';
import {field, json} from '@nozbe/watermelondb/decorators';
import type {Associations} from '@nozbe/watermelondb/Model';
import type {ErrorCode, Photo} from '../../types';

export type MediaKind = 'photo' | 'pdf' | 'logo';
export type UploadState = 'pending' | 'done' | 'failed';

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

export type CaptureDetails = Pick<Photo, 'takenAt' | 'lat' | 'lng' | 'source'>;

/** A shot or a library picture that is not resized yet. Its id becomes the media id. */
export class Capture extends Model {
  static override table = 'captures';

  /** The draft or follow-up of `target`. */
  @field('holder_id') holderId!: string;
  @field('sequence') sequence!: number;
  @json('target', value => value, {memo: true}) target!: PhotoTarget;
  @json('details', value => value) details!: CaptureDetails;
}

/** A file that was made on this phone. Its id is the media id. */
export class MediaFile extends Model {
  static override table = 'media_files';
  static override associations: Associations = {
    media_uploads: {type: 'has_many', foreignKey: 'media_id'},
  };

  @field('kind') kind!: MediaKind;
  /** The draft or follow-up that keeps the file until an operation names it. */
  @field('holder_id') holderId!: string | null;
  /** The metadata of a note's photo, which has no draft to live in. */
  @json('note_photo', value => value ?? null, {memo: true})
  notePhoto!: Photo | null;
  @field('sha256') sha256!: string;
  @field('size_bytes') sizeBytes!: number;
  @field('stored_at') storedAt!: number;
  @field('upload_state') uploadState!: UploadState;
  @field('error_code') errorCode!: ErrorCode | null;
  @field('confirmed_at') confirmedAt!: number | null;
}

/** Records that an operation names a file, whose bytes follow once it is acknowledged. */
export class MediaUpload extends Model {
  static override table = 'media_uploads';
  static override associations: Associations = {
    media_files: {type: 'belongs_to', key: 'media_id'},
  };

  @field('media_id') mediaId!: string;
  @field('operation_id') operationId!: string;
  /** The visit, follow-up or company that the file belongs to. */
  @field('owner_id') ownerId!: string;
}

export const mediaModels = [Capture, MediaFile, MediaUpload];

export const mediaTables = [
  tableSchema({
    name: Capture.table,
    columns: [
      {name: 'holder_id', type: 'string'},
      {name: 'sequence', type: 'number'},
      {name: 'target', type: 'string'},
      {name: 'details', type: 'string'},
    ],
  }),
  tableSchema({
    name: MediaFile.table,
    columns: [
      {name: 'kind', type: 'string'},
      {name: 'holder_id', type: 'string', isOptional: true, isIndexed: true},
      {name: 'note_photo', type: 'string', isOptional: true},
      {name: 'sha256', type: 'string'},
      {name: 'size_bytes', type: 'number'},
      {name: 'stored_at', type: 'number'},
      {name: 'upload_state', type: 'string', isIndexed: true},
      {name: 'error_code', type: 'string', isOptional: true},
      {name: 'confirmed_at', type: 'number', isOptional: true},
    ],
  }),
  tableSchema({
    name: MediaUpload.table,
    columns: [
      {name: 'media_id', type: 'string', isIndexed: true},
      {name: 'operation_id', type: 'string', isIndexed: true},
      {name: 'owner_id', type: 'string', isIndexed: true},
    ],
  }),
];
