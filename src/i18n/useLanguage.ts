import {useTranslation} from 'react-i18next';
import type {Language} from '../types';

/** Returns the language that the app is shown in. */
export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return i18n.language === 'es' ? 'es' : 'en';
}
