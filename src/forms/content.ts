import type {Answer, VisitContent} from '../types';

/** The server's limit for a text answer or a note. */
export const MAX_ANSWER_TEXT_LENGTH = 10_000;

export function createEmptyContent(): VisitContent {
  return {
    answers: {},
    instances: [],
    lastInstanceNumbers: {},
    photos: [],
    attachments: [],
  };
}

/** Sets the value or the note of one answer. An answer with neither is removed. */
export function updateAnswer(
  content: VisitContent,
  key: string,
  changes: Answer,
): VisitContent {
  const {value = null, note} = {...content.answers[key], ...changes};
  const answer = {
    value: isEmptyValue(value) ? null : value,
    note: note || null,
  };
  const answers = {...content.answers, [key]: answer};
  if (answer.value === null && answer.note === null) {
    delete answers[key];
  }
  return {...content, answers};
}

function isEmptyValue(value: Answer['value']): boolean {
  return value === '' || (Array.isArray(value) && value.length === 0);
}
