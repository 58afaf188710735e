import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorKey} from '../../i18n';
import {Banner} from './Banner';

interface Props {
  /** Any thrown value. Null or undefined renders nothing. */
  error: unknown;
}

export function ErrorBanner({error}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (!error) {
    return null;
  }
  const errorKey = getErrorKey(error);
  const message = t(`errors.${errorKey}`);
  return errorKey === 'noConnection' ? (
    <Banner tone="amber" icon="cloudOff" message={message} />
  ) : (
    <Banner tone="red" message={message} />
  );
}
