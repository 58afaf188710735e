import {useTranslation} from 'react-i18next';
import type {Language} from '../types';
import {selectLanguage} from './languages';

/** Returns the language that the app is shown in. */
export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return selectLanguage([i18n.language]);
}
