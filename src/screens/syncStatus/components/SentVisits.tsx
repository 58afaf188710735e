import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, SectionHeader} from '../../../components/ui';
import {
  observeSentVisitIds,
  type SyncOverview,
} from '../../../database/syncOverview/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {StatusRow} from './StatusRow';

const MAX_VISIT_COUNT = 5;

interface Props {
  overview: SyncOverview;
}

/** The latest visits that have arrived whole, with their photos and corrections. */
export function SentVisits({overview}: Props): ReactElement | null {
  const {t} = useTranslation();
  const unsentIds = new Set(
    [...overview.pendingEntries, ...overview.failedEntries].map(
      entry => entry.recordId,
    ),
  );
  const visitIds = useLiveQuery(observeSentVisitIds, MAX_VISIT_COUNT)?.filter(
    id => !unsentIds.has(id),
  );
  if (!visitIds?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('syncStatus.recentlySent')} />
      <RowGroup>
        {visitIds.map(recordId => (
          <StatusRow
            key={recordId}
            entry={{recordId}}
            status={{tone: 'green', icon: 'check', label: t('common.sent')}}
          />
        ))}
      </RowGroup>
    </>
  );
}
