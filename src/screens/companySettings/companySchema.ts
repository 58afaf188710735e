import {boolean, object, string} from 'yup';
import type {TranslationKey} from '../../i18n';
import type {Language} from '../../types';
import {emailRule, nameRule, shortTextRule} from '../../validation/rules';

const MAX_FOLLOW_UP_EMAIL_COUNT = 50;

export function splitEmailList(text: string): string[] {
  return [...new Set(text.toLowerCase().split(/[\s,;]+/))].filter(Boolean);
}

export const companySchema = object({
  name: nameRule,
  phone: shortTextRule,
  defaultLanguage: string<Language>().required(),
  timeZone: string().required(),
  followUpEmails: string()
    .defined()
    .test('emails', 'validation.emailInvalid' satisfies TranslationKey, text =>
      splitEmailList(text).every(email => emailRule.isValidSync(email)),
    )
    .test(
      'count',
      'companySettings.tooManyEmails' satisfies TranslationKey,
      text => splitEmailList(text).length <= MAX_FOLLOW_UP_EMAIL_COUNT,
    ),
  crewSeesAllVisits: boolean().required(),
});
