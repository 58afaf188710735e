import type {Language} from '../types';

/** Each language is named in itself, so that its readers find it from the other. */
export const LANGUAGE_OPTIONS: readonly {value: Language; label: string}[] = [
  {value: 'en', label: 'English'},
  {value: 'es', label: 'Español'},
];

function isLanguage(code: string | null): code is Language {
  return LANGUAGE_OPTIONS.some(option => option.value === code);
}

/** Returns the first supported language of `preferredCodes`, or English. */
export function selectLanguage(preferredCodes: (string | null)[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}
