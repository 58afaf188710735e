import {shallowEqual} from 'react-redux';
import type {VisitDraft} from '../../database/drafts/table';
import type {
  EvaluatedAnswer,
  EvaluatedSection,
} from '../../forms/evaluationTypes';
import {listFields} from '../../forms/fields';
import type {
  AnswerValue,
  Attachment,
  FormDefinition,
  FormStep,
  VisitPhoto,
} from '../../types';
import type {SectionStatus} from './progress';

/** The one question that has the user's attention. Its card stays mounted. */
export interface QuestionFocus {
  key: string;
  /** Each new object with `question` or `keypad` scrolls the question into view. */
  target: 'question' | 'keypad' | 'input' | 'note';
  showsError?: boolean;
}

interface RepeatTotal {
  value: number;
  /** How many instances have a value. */
  instanceCount: number;
}

/** Everything that one question displays. */
export interface Question extends EvaluatedAnswer {
  /** The text as typed; undefined once a number or a length shows its formatted value. */
  typedText: string | undefined;
  noteText: string;
  photos: VisitPhoto[];
  attachments: Attachment[];
  /** A calculated field's sum over all instances, if the form adds it up. */
  total: RepeatTotal | null;
  isBlocking: boolean;
  /** The note and the photos are open although they are empty. */
  asksForDetails: boolean;
  focus: QuestionFocus | null;
}

/** The questions of one card. */
export type QuestionGroup = [Question, ...Question[]];

export function buildQuestions(
  draft: VisitDraft,
  section: SectionStatus,
  siblingSections: EvaluatedSection[],
  focus: QuestionFocus | null,
): Question[] {
  const {content, inputTexts, definition} = draft;
  const instanceId = section.instance?.id ?? null;
  const photos = content.photos.filter(item => item.instanceId === instanceId);
  const totals = sumInstanceValues(definition, siblingSections);
  const hasOwnDetails = isFindingStep(section.step);
  return section.answers.map(answer => {
    const {key, field} = answer;
    const stored = content.answers[key];
    return {
      ...answer,
      typedText:
        typeof stored?.value === 'string' ? stored.value : inputTexts[key],
      noteText: stored?.note ?? '',
      photos: photos.filter(photo => photo.fieldId === field.id),
      attachments: content.attachments.filter(
        item => item.fieldId === field.id && item.instanceId === instanceId,
      ),
      total: totals.get(field.id) ?? null,
      isBlocking: section.blockingAnswers.includes(answer),
      asksForDetails: answer.isBad && !hasOwnDetails,
      focus: focus?.key === key ? focus : null,
    };
  });
}

/** Consecutive lengths share a card with the results that follow them. */
export function groupQuestions(questions: Question[]): QuestionGroup[] {
  const groups: QuestionGroup[] = [];
  for (const question of questions.filter(isDisplayed)) {
    const group = groups.at(-1);
    const previousType = group?.at(-1)?.field.type;
    const {type} = question.field;
    const joinsGroup =
      (previousType === 'measure' && isMeasurement(question)) ||
      (previousType === 'calculated' && type === 'calculated');
    if (group && joinsGroup) {
      group.push(question);
    } else {
      groups.push([question]);
    }
  }
  return groups;
}

export function isMeasurement({field}: Question): boolean {
  return field.type === 'measure' || field.type === 'calculated';
}

export function listSelectedIds(value: AnswerValue): string[] {
  return [value ?? []].flat().map(String);
}

/** True while Next or Review points at a question that still blocks them. */
export function isHighlighted({focus, isBlocking}: Question): boolean {
  return isBlocking && Boolean(focus?.showsError);
}

/** Returns the length that follows `key` with nothing to answer in between. */
export function findNextLength(
  questions: Question[],
  key: string,
): Question | null {
  const next = questions
    .slice(questions.findIndex(question => question.key === key) + 1)
    .find(question => question.field.type !== 'calculated');
  return next?.field.type === 'measure' ? next : null;
}

/** Compares by content, since every change of the draft builds each question anew. */
export function areQuestionsEqual(
  first: Question[],
  second: Question[],
): boolean {
  return (
    first.length === second.length &&
    first.every((question, index) =>
      (Object.keys(question) as (keyof Question)[]).every(name =>
        name === 'focus'
          ? question.focus === second[index]?.focus
          : shallowEqual(question[name], second[index]?.[name]),
      ),
    )
  );
}

/**
 * True for a repeat such as a punch list, whose items start with a required photo and have
 * one result. A second camera tile under that result would be taken for the required one.
 */
function isFindingStep({repeat, fields}: FormStep): boolean {
  const [first] = fields;
  return (
    Boolean(repeat) &&
    first?.type === 'photos' &&
    Boolean(first.required) &&
    fields.filter(field => field.badWhen).length === 1
  );
}

/** A total that nothing contributes to, such as one for an unused product, is left out. */
function isDisplayed({field, instance, value}: Question): boolean {
  return field.type !== 'calculated' || instance !== null || value !== null;
}

function sumInstanceValues(
  definition: FormDefinition,
  sections: EvaluatedSection[],
): Map<string, RepeatTotal> {
  const totals = new Map<string, RepeatTotal>();
  if (sections.length < 2) {
    return totals;
  }
  const summedFieldIds = new Set(
    listFields(definition).flatMap(field =>
      field.type === 'calculated' &&
      field.calculation.operator === 'repeatSum' &&
      !field.calculation.where
        ? field.calculation.operands
        : [],
    ),
  );
  for (const section of sections) {
    for (const {field, value} of section.answers) {
      if (summedFieldIds.has(field.id) && typeof value === 'number') {
        const total = totals.get(field.id) ?? {value: 0, instanceCount: 0};
        totals.set(field.id, {
          value: total.value + value,
          instanceCount: total.instanceCount + 1,
        });
      }
    }
  }
  return totals;
}
