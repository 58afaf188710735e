import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SyncState} from '../../database/syncedRecords/syncedRow';
import {Pill} from '../ui';

interface Props {
  syncState: SyncState;
}

export function isUnsent(syncState: SyncState): boolean {
  return syncState === 'waiting' || syncState === 'failed';
}

/** Marks a record with changes that the server lacks. */
export function SyncStatePill({syncState}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (!isUnsent(syncState)) {
    return null;
  }
  return syncState === 'failed' ? (
    <Pill tone="red" icon="triangleAlert" label={t('common.notSent')} />
  ) : (
    <Pill tone="amber" icon="clock" label={t('common.waitingToSend')} />
  );
}
