import {useTranslation} from 'react-i18next';
import {getErrorKey} from '../../../i18n';

const IMPORT_ERROR_KEYS = [
  'fileTooLarge',
  'limitExceeded',
  'unsupportedFile',
] as const;

/** Names the import's own limits and formats. Returns undefined where the general message fits. */
export function useImportErrorMessage(error: unknown): string | undefined {
  const {t} = useTranslation();
  const key = IMPORT_ERROR_KEYS.find(
    candidate => candidate === getErrorKey(error),
  );
  return key && t(`formBuilder.import.errors.${key}`);
}
