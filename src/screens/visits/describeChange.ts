import type {TFunction} from 'i18next';
import {parseAnswerKey} from '../../forms/answerKeys';
import {formatAnswer} from '../../forms/formatAnswer';
import {joinLabels} from '../../forms/labels';
import type {Language, RevisionEntry, VisitChange} from '../../types';
import type {QuestionTitles} from './questionTitles';

const HEADER_LABELS = {
  customerId: 'common.customer',
  siteId: 'common.site',
  workOrder: 'common.workOrder',
  voidReason: 'visits.history.voidReason',
} as const;

export interface ChangeContext {
  t: TFunction;
  language: Language;
  titles: QuestionTitles;
  /** The names of customers and sites, by id. */
  referenceNames: Record<string, string>;
}

function describeTarget(
  change: VisitChange,
  {t, titles}: ChangeContext,
): string {
  switch (change.kind) {
    case 'reference':
    case 'header':
      return t(HEADER_LABELS[change.key]);
    case 'value':
      return titles.getQuestionTitle(parseAnswerKey(change.key));
    case 'note':
      return t('visits.history.note', {
        question: titles.getQuestionTitle(parseAnswerKey(change.key)),
      });
    case 'instance':
      return change.value ? titles.getStepTitle(change.value) : '';
    case 'photo':
      return t('photos.photo');
    case 'attachment':
      return t('visits.history.file');
  }
}

/** Names what `entry` changed, and says so when that was added or removed. */
export function describeEntry(
  {before, after, isApplied}: RevisionEntry,
  context: ChangeContext,
): string {
  const {t} = context;
  const isAdded = before.value === null;
  const isRemoved = after.value === null;
  const target = describeTarget(isRemoved ? before : after, context);
  if (!isApplied || !(isAdded || isRemoved)) {
    return target;
  }
  if (after.kind === 'header' && after.key === 'voidReason') {
    return t(isAdded ? 'visits.void.voided' : 'visits.void.restored');
  }
  return joinLabels(
    target,
    t(isAdded ? 'visits.history.added' : 'visits.history.removed'),
  );
}

/** Returns the value that `change` sets as text; an empty string when it is blank. */
export function describeValue(
  change: VisitChange,
  {t, language, titles, referenceNames}: ChangeContext,
): string {
  if (change.value === null) {
    return '';
  }
  switch (change.kind) {
    case 'reference':
      return referenceNames[change.value] ?? t('common.loading');
    case 'header':
    case 'note':
      return change.value;
    case 'value': {
      const field = titles.findField(parseAnswerKey(change.key).fieldId);
      return field
        ? formatAnswer({field, value: change.value}, language)
        : String(change.value);
    }
    case 'instance':
      return titles.getInstanceTitle(change.value);
    case 'photo': {
      const count = change.value.markup.length;
      return joinLabels(
        titles.getQuestionTitle(change.value),
        change.value.caption,
        count > 0 && t('visits.history.markup', {count}),
      );
    }
    case 'attachment':
      return joinLabels(
        titles.getQuestionTitle(change.value),
        change.value.fileName,
      );
  }
}
