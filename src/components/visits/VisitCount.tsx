import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type Observable, of} from 'rxjs';
import type {LocalDatabase} from '../../database/LocalDatabase';
import type {VisitFilter} from '../../database/visits/filter';
import {observeVisitCount} from '../../database/visits/queries';
import {useRetainedLiveQuery} from '../../hooks/useLiveQuery';
import {PAGE_SIZE} from '../../hooks/usePageLimit';
import {Text} from '../ui';

interface Props {
  filter: VisitFilter;
  loadedCount: number;
}

/** A first page that is not full holds every match, which spares a second scan. */
export function observeMatchCount(
  database: LocalDatabase,
  filter: VisitFilter,
  loadedCount: number,
): Observable<number> {
  return loadedCount < PAGE_SIZE
    ? of(loadedCount)
    : observeVisitCount(database, filter);
}

export function VisitCount({filter, loadedCount}: Props): ReactElement {
  const {t} = useTranslation();
  const count = useRetainedLiveQuery(
    observeMatchCount,
    filter,
    Math.min(loadedCount, PAGE_SIZE),
  );
  return (
    <Text role="status" variant="caption">
      {count === undefined
        ? t('common.loading')
        : t('visitList.count', {count})}
    </Text>
  );
}
