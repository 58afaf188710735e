import {string} from 'yup';
import type {TranslationKey} from '../i18n';

const MAX_SHORT_TEXT_LENGTH = 500;

/** An optional line of text, within the server's `ShortText` limit. */
export const shortTextRule = string()
  .trim()
  .defined()
  .max(MAX_SHORT_TEXT_LENGTH, 'validation.tooLong' satisfies TranslationKey);
