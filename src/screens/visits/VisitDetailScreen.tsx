import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {observeVisit} from '../../database/visits/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {VisitDetail} from './components/VisitDetail';
import {buildVisitView} from './visitView';

export function VisitDetailScreen({
  route,
  navigation,
}: RootScreenProps<'VisitDetail'>): ReactElement {
  const {visitId, tab = 'answers'} = route.params;
  const {t} = useTranslation();
  const item = useLiveQuery(observeVisit, visitId);
  const view = useMemo(() => item && buildVisitView(item), [item]);
  return view ? (
    <VisitDetail
      view={view}
      tab={tab}
      onSelectTab={newTab => navigation.setParams({tab: newTab})}
    />
  ) : (
    <MissingRecordScreen
      title={t('visits.title')}
      isLoading={view === undefined}
    />
  );
}
