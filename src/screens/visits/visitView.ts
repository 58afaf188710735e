import type {VisitListItem} from '../../database/visits/queries';
import {buildAnswerKey} from '../../forms/answerKeys';
import {evaluateVisit} from '../../forms/evaluateVisit';
import type {VisitEvaluation} from '../../forms/evaluationTypes';
import type {Attachment, VisitPhoto} from '../../types';

/** A visit with what its detail screen derives from it. */
export interface VisitView extends VisitListItem {
  evaluation: VisitEvaluation;
  photosByKey: Map<string, VisitPhoto[]>;
  attachmentsByKey: Map<string, Attachment[]>;
}

function groupByAnswerKey<Media extends VisitPhoto | Attachment>(
  mediaItems: Media[],
): Map<string, Media[]> {
  const groups = new Map<string, Media[]>();
  for (const media of mediaItems) {
    if (media.fieldId !== null) {
      const key = buildAnswerKey(media.fieldId, media.instanceId);
      groups.set(key, [...(groups.get(key) ?? []), media]);
    }
  }
  return groups;
}

export function buildVisitView(item: VisitListItem): VisitView {
  const {content} = item.visit.record;
  return {
    ...item,
    evaluation: evaluateVisit(item.definition, content),
    photosByKey: groupByAnswerKey(content.photos),
    attachmentsByKey: groupByAnswerKey(content.attachments),
  };
}
