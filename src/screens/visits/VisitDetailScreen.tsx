import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {observeCompany} from '../../database/companies/queries';
import {observeVisit} from '../../database/visits/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {FormattersProvider} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {useCurrentCompanyId} from '../../session/hooks';
import {VisitDetail} from './components/VisitDetail';
import {buildVisitView} from './visitView';

export function VisitDetailScreen({
  route,
  navigation,
}: RootScreenProps<'VisitDetail'>): ReactElement {
  const {visitId, tab = 'answers'} = route.params;
  const {t} = useTranslation();
  const currentCompanyId = useCurrentCompanyId();
  const item = useLiveQuery(observeVisit, visitId);
  const view = useMemo(() => item && buildVisitView(item), [item]);
  // A notice can open a visit of another company than the current one.
  const company = useLiveQuery(
    observeCompany,
    item?.visit.companyId ?? currentCompanyId,
  );
  return view && company !== undefined ? (
    <FormattersProvider timeZone={company?.record.timeZone}>
      <VisitDetail
        view={view}
        tab={tab}
        onSelectTab={newTab => navigation.setParams({tab: newTab})}
      />
    </FormattersProvider>
  ) : (
    <MissingRecordScreen title={t('visits.title')} isLoading={view !== null} />
  );
}
