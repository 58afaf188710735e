import type {VisitListItem} from '../../database/visits/queries';
import {buildAnswerKey} from '../../forms/answerKeys';
import {evaluateVisit} from '../../forms/evaluateVisit';
import type {
  EvaluatedAnswer,
  VisitEvaluation,
} from '../../forms/evaluationTypes';
import {listFields} from '../../forms/fields';
import {formatAnswer} from '../../forms/formatAnswer';
import {getLabel} from '../../forms/labels';
import {formatInstanceTitle} from '../../forms/summary';
import type {FollowUpRecord, FormField, Language, Photo} from '../../types';

const DETAIL_TYPES: FormField['type'][] = [
  'text',
  'note',
  'choice',
  'multipleChoice',
];

export interface FollowUpDescription {
  /** The repeat instance, such as "Item 3 · Kitchen", or else the question. */
  title: string;
  question: string;
  /** Empty once an edit has cleared, hidden or removed the answer. */
  answer: string;
  isBad: boolean;
  note: string | null;
  /** The answers that describe the repeat instance, such as its defect and trade. */
  details: {label: string; value: string}[];
  photos: Photo[];
}

/** The follow-ups of one visit share a `source`, which is evaluated once for all of them. */
const evaluations = new WeakMap<VisitListItem, VisitEvaluation>();

function getEvaluation(source: VisitListItem): VisitEvaluation {
  const evaluation =
    evaluations.get(source) ??
    evaluateVisit(source.definition, source.visit.record.content);
  evaluations.set(source, evaluation);
  return evaluation;
}

function isDetail({field, value}: EvaluatedAnswer): boolean {
  return (
    value !== null &&
    !field.badWhen &&
    !field.semanticRole &&
    DETAIL_TYPES.includes(field.type)
  );
}

export function describeFollowUp(
  {fieldId, instanceId}: Pick<FollowUpRecord, 'fieldId' | 'instanceId'>,
  source: VisitListItem,
  language: Language,
): FollowUpDescription {
  const evaluation = getEvaluation(source);
  const answer = evaluation.answers.get(buildAnswerKey(fieldId, instanceId));
  const questionField =
    answer?.field ??
    listFields(source.definition).find(({id}) => id === fieldId);
  const question = questionField ? getLabel(questionField, language) : '';
  const section = evaluation.steps
    .flatMap(step => step.sections)
    .find(({instance}) => instance?.id === instanceId);
  const instanceAnswers = section?.answers ?? [];
  const photoFieldIds = [
    fieldId,
    ...instanceAnswers
      .filter(({field}) => field.type === 'photos')
      .map(({field}) => field.id),
  ];

  return {
    title: section ? formatInstanceTitle(section, language) : question,
    question,
    answer: answer ? formatAnswer(answer, language) : '',
    isBad: answer?.isBad ?? false,
    note: answer?.note || null,
    details: instanceAnswers.filter(isDetail).map(detail => ({
      label: getLabel(detail.field, language),
      value: formatAnswer(detail, language),
    })),
    photos: source.visit.record.content.photos.filter(
      photo =>
        photo.instanceId === instanceId &&
        photoFieldIds.some(id => id === photo.fieldId),
    ),
  };
}
