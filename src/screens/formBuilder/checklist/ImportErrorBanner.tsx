import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../../components/ui';
import {getErrorKey} from '../../../i18n';

const IMPORT_ERROR_KEYS = [
  'fileTooLarge',
  'limitExceeded',
  'unsupportedFile',
] as const;

interface Props {
  error: unknown;
}

/** Names the import's own limits and formats where the general message would not. */
export function ImportErrorBanner({error}: Props): ReactElement {
  const {t} = useTranslation();
  const key = IMPORT_ERROR_KEYS.find(
    candidate => candidate === getErrorKey(error),
  );
  return key ? (
    <Banner tone="red" message={t(`formBuilder.import.errors.${key}`)} />
  ) : (
    <ErrorBanner error={error} />
  );
}
