import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorKey} from '../../i18n';
import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const errorKey = getErrorKey(error);
  const isOffline = errorKey === 'noConnection';
  return (
    <EmptyState
      icon={isOffline ? 'cloudOff' : 'triangleAlert'}
      tone={isOffline ? 'amber' : 'red'}
      title={t(isOffline ? 'common.noSignal' : 'common.list.errorTitle')}
      message={t(`errors.${errorKey}`)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
