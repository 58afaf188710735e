import type {DraftValues, VisitDraft} from '../../database/drafts/table';
import {updateAnswer} from '../../forms/content';
import type {AnswerValue} from '../../types';

/** Computes changes from the latest draft, which the camera also writes to. */
export type DraftChange = (draft: VisitDraft) => Partial<DraftValues>;

/** Sets a value, and keeps `inputText` beside it while a number or a length is being typed. */
export function changeValue(
  key: string,
  value: AnswerValue,
  inputText?: string,
): DraftChange {
  return draft => {
    const inputTexts = {...draft.inputTexts};
    if (inputText) {
      inputTexts[key] = inputText;
    } else {
      delete inputTexts[key];
    }
    return {inputTexts, content: updateAnswer(draft.content, key, {value})};
  };
}

/** Drops the text that a value was typed as. Text that gave no value stays. */
export function clearInputText(key: string): DraftChange {
  return draft => {
    const value = draft.content.answers[key]?.value ?? null;
    return value === null ? {} : changeValue(key, value)(draft);
  };
}

export function changeNote(key: string, note: string): DraftChange {
  return draft => ({content: updateAnswer(draft.content, key, {note})});
}

/** Sets those of `keys` that hold `expectedValue` to `value`. */
export function replaceValues(
  keys: string[],
  expectedValue: AnswerValue,
  value: AnswerValue,
): DraftChange {
  return ({content}) => ({
    content: keys
      .filter(key => (content.answers[key]?.value ?? null) === expectedValue)
      .reduce((result, key) => updateAnswer(result, key, {value}), content),
  });
}
