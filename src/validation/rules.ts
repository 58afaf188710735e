import {string} from 'yup';
import type {TranslationKey} from '../i18n';

export const MAILED_CODE_LENGTH = 6;
const JOIN_CODE_LENGTH = 8;
export const MAX_NAME_LENGTH = 200;
export const MAX_SHORT_TEXT_LENGTH = 500;
const MIN_PASSWORD_LENGTH = 8;
// yup's own rule accepts a domain without a dot, which the server refuses.
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

export const nameRule = string()
  .trim()
  .required('validation.nameRequired' satisfies TranslationKey)
  .max(MAX_NAME_LENGTH, 'validation.tooLong' satisfies TranslationKey);

/** An optional line of text, within the server's `ShortText` limit. */
export const shortTextRule = string()
  .trim()
  .defined()
  .max(MAX_SHORT_TEXT_LENGTH, 'validation.tooLong' satisfies TranslationKey);

export const optionalEmailRule = string()
  .trim()
  .defined()
  .matches(EMAIL_PATTERN, {
    message: 'validation.emailInvalid' satisfies TranslationKey,
    excludeEmptyString: true,
  });

export const emailRule = optionalEmailRule.required(
  'validation.emailRequired' satisfies TranslationKey,
);

export const currentPasswordRule = string().required(
  'validation.passwordRequired' satisfies TranslationKey,
);

export const newPasswordRule = string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, 'errors.passwordTooShort' satisfies TranslationKey);

export const mailedCodeRule = string()
  .defined()
  .length(
    MAILED_CODE_LENGTH,
    'validation.codeIncomplete' satisfies TranslationKey,
  );

export const joinCodeRule = string()
  .transform((code: string) => code.replace(/[^a-z0-9]/gi, ''))
  .defined()
  .length(
    JOIN_CODE_LENGTH,
    'validation.joinCodeIncomplete' satisfies TranslationKey,
  );
