import type {ChoiceOption, Language} from '../../types';
import {isBlankText} from '../labels';
import {createElementId} from './elements';

const LINE_BREAKS = /[\r\n]+/;
const LIST_MARKER = /^\s*([-*•☐]|\d+[.)])\s+/;

export function createOption(): ChoiceOption {
  return {id: createElementId(), en: '', es: ''};
}

export function isBlankOption({en, es}: ChoiceOption): boolean {
  return isBlankText(en, es);
}

/**
 * Sets the text of the option at `index`. Each further line of `text` fills the
 * next option if that lacks `language`, and becomes a new option otherwise.
 */
export function setOptionText(
  options: ChoiceOption[],
  index: number,
  language: Language,
  text: string,
): ChoiceOption[] {
  const newOptions = [...options];
  splitLabels(text).forEach((label, offset) => {
    const target = newOptions[index + offset];
    const isReused =
      target !== undefined &&
      (offset === 0 || (label !== '' && !target[language]));
    newOptions.splice(index + offset, isReused ? 1 : 0, {
      ...(isReused ? target : createOption()),
      [language]: label,
    });
  });
  return newOptions;
}

function splitLabels(text: string): string[] {
  if (!LINE_BREAKS.test(text)) {
    return [text];
  }
  const labels = text
    .split(LINE_BREAKS)
    .map(line => line.replace(LIST_MARKER, '').trim())
    .filter(Boolean);
  // The return key after one label starts the next option.
  return labels.length === 1 ? [...labels, ''] : labels;
}
