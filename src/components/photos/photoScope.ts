import type {PhotoScope} from '../../database/media/tables';
import {buildAnswerKey} from '../../forms/answerKeys';
import type {QueuedCapture} from '../../sync/media/CaptureQueue';
import type {Photo} from '../../types';

/** A photo, or a capture that is about to become one. */
export type Shot = Photo | QueuedCapture;

/** Returns null for a scope that is not one answer. */
export function getScopeAnswerKey(scope: PhotoScope): string | null {
  return 'fieldId' in scope
    ? buildAnswerKey(scope.fieldId, scope.instanceId)
    : null;
}

/** A capture stays queued for a moment after its photo appears; it is listed once. */
export function listShots(photos: Photo[], captures: QueuedCapture[]): Shot[] {
  const photoIds = new Set(photos.map(photo => photo.id));
  return [...photos, ...captures.filter(({id}) => !photoIds.has(id))];
}

export function isCapture(shot: Shot): shot is QueuedCapture {
  return 'target' in shot;
}
