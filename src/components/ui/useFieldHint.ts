import {useTranslation} from 'react-i18next';
import type {FieldFrameProps} from './FieldFrame';

/** Returns what a screen reader adds to a field's name. React Native has no invalid or required state. */
export function useFieldHint({
  error,
  isRequired,
}: Pick<FieldFrameProps, 'error' | 'isRequired'>): string | undefined {
  const {t} = useTranslation();
  return error ?? (isRequired ? t('common.required') : undefined);
}
