import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/ui';
import type {VisitFilter} from '../../../database/visits/filter';
import {observeVisitCount} from '../../../database/visits/queries';
import {useRetainedLiveQuery} from '../../../hooks/useLiveQuery';

interface Props {
  filter: VisitFilter;
}

export function ResultCount({filter}: Props): ReactElement | null {
  const {t} = useTranslation();
  const count = useRetainedLiveQuery(observeVisitCount, filter);
  return count ? (
    <Text role="status" variant="caption">
      {t('search.resultCount', {count})}
    </Text>
  ) : null;
}
