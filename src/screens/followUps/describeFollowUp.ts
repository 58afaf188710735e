import type {VisitListItem} from '../../database/visits/queries';
import {buildAnswerKey} from '../../forms/answerKeys';
import {evaluateVisit} from '../../forms/evaluateVisit';
import type {
  EvaluatedAnswer,
  VisitEvaluation,
} from '../../forms/evaluationTypes';
import {listFields} from '../../forms/fields';
import {formatAnswer} from '../../forms/formatAnswer';
import {getLabel, joinLabels} from '../../forms/labels';
import {formatInstanceTitle, getVisitName} from '../../forms/summary';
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
  /** The answer only says that there is something to fix, like a punch item's "Open". */
  isAnswerImplied: boolean;
  note: string | null;
  /** The answers that describe the finding, such as its defect and trade. */
  details: {label: string; value: string}[];
  /** One line that says what is wrong, without repeating `title`. */
  summary: string;
  /** The chosen options by which follow-ups can be selected together, such as the trade. */
  optionLabels: string[];
  /** The site, else the customer, else the visit's own name. */
  subject: string | null;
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
    value !== null && !field.semanticRole && DETAIL_TYPES.includes(field.type)
  );
}

/** Such an answer, like a punch item's "Open", says nothing that having a follow-up does not. */
function isOnlyBadOption({field, isBad}: EvaluatedAnswer): boolean {
  return isBad && field.type === 'choice' && field.badWhen?.op === 'equals';
}

/** Returns the answers outside repeats that the answer to `fieldId` made visible. */
function listRevealedAnswers(
  evaluation: VisitEvaluation,
  fieldId: string,
): EvaluatedAnswer[] {
  return Array.from(evaluation.answers.values()).filter(
    ({field, instance}) => !instance && field.visibleWhen?.fieldId === fieldId,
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
  // Another check has a follow-up of its own.
  const relatedAnswers = (
    section?.answers ?? listRevealedAnswers(evaluation, fieldId)
  ).filter(({field}) => !field.badWhen);
  const photoFieldIds = [fieldId, ...relatedAnswers.map(({field}) => field.id)];
  const detailAnswers = relatedAnswers.filter(isDetail);
  const details = detailAnswers.map(detail => ({
    label: getLabel(detail.field, language),
    value: formatAnswer(detail, language),
  }));
  const answerText = answer ? formatAnswer(answer, language) : '';
  const isAnswerImplied = Boolean(
    section && answer && details.length > 0 && isOnlyBadOption(answer),
  );

  return {
    title: section ? formatInstanceTitle(section, language) : question,
    question,
    answer: answerText,
    isBad: answer?.isBad ?? false,
    isAnswerImplied,
    note: answer?.note || null,
    details,
    summary: joinLabels(
      !isAnswerImplied && joinLabels(section && question, answerText),
      ...details.map(({value}) => value),
      answer?.note,
    ),
    optionLabels: [
      ...(answer && !answer.isBad ? [answer] : []),
      ...detailAnswers,
    ]
      .filter(({field, value}) => field.type === 'choice' && value !== null)
      .map(choice => formatAnswer(choice, language)),
    subject:
      (source.site ?? source.customer)?.record.name ??
      getVisitName(evaluation, language),
    photos: source.visit.record.content.photos.filter(
      photo =>
        photo.instanceId === instanceId &&
        photoFieldIds.some(id => id === photo.fieldId),
    ),
  };
}
