import {useTranslation} from 'react-i18next';
import {formatAnswer} from '../../../forms/formatAnswer';
import {useLanguage} from '../../../i18n';
import type {Question} from '../questions';

/** Returns the message for a rule's error. A missing answer has one only once Next has pointed at it. */
export function useQuestionError({
  field,
  error,
  focus,
}: Question): string | undefined {
  const {t} = useTranslation();
  const language = useLanguage();
  if (error === 'required' && focus?.showsError) {
    return t(
      `runner.errors.${field.type === 'photos' ? 'photoRequired' : 'required'}`,
    );
  }
  if (error === null || error === 'required' || field.type !== 'number') {
    return undefined;
  }
  const value = error === 'belowMin' ? field.min : field.max;
  return t(`runner.errors.${error}`, {
    limit: formatAnswer({field, value}, language),
  });
}
