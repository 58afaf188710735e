import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorKey} from '../../i18n';
import {useAnnouncement} from './announcements';
import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  /** Replaces the general message for `error`. */
  customMessage?: string;
  onRetry?: () => void;
}

export function ErrorState({
  error,
  customMessage,
  onRetry,
}: Props): ReactElement {
  const {t} = useTranslation();
  const errorKey = getErrorKey(error);
  const isOffline = errorKey === 'noConnection';
  const message = customMessage ?? t(`errors.${errorKey}`);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={isOffline ? 'cloudOff' : 'triangleAlert'}
      tone={isOffline ? 'amber' : 'red'}
      title={t(isOffline ? 'common.noSignal' : 'common.list.errorTitle')}
      message={message}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
