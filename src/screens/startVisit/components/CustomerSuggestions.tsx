import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {RowSection} from '../../../components/lists/RowSection';
import {Avatar, ListRow} from '../../../components/ui';
import {observeSites} from '../../../database/customers/queries';
import {observeRecentCustomers} from '../../../database/visits/suggestions';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import type {LocationFix} from '../../../services';
import {useSession} from '../../../session/hooks';
import {sortSitesByDistance} from '../siteLocation';
import {NearbySiteRow} from './NearbySiteRow';

const MAX_SUGGESTION_COUNT = 3;
const NEARBY_RADIUS_METERS = 8000;

interface Props {
  companyId: string;
  fix: LocationFix | null;
  onSelect: (customerId: string, siteId: string | null) => void;
}

/** The nearby sites come second, so that a late fix moves no row from under a finger. */
export function CustomerSuggestions({
  companyId,
  fix,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {userId} = useSession();
  const recentCustomers = useLiveQuery(observeRecentCustomers, {
    companyId,
    userId,
  });
  const sites = useLiveQuery(observeSites, companyId);
  const nearbySites = useMemo(
    () =>
      sortSitesByDistance(sites ?? [], fix)
        .slice(0, MAX_SUGGESTION_COUNT)
        .filter(({distanceMeters}) => distanceMeters <= NEARBY_RADIUS_METERS),
    [sites, fix],
  );

  return (
    <>
      <RowSection title={t('startVisit.suggestions.recent')}>
        {recentCustomers
          ?.slice(0, MAX_SUGGESTION_COUNT)
          .map(({customer, site}) => (
            <ListRow
              key={customer.id}
              left={<Avatar name={customer.record.name} size={42} />}
              title={customer.record.name}
              subtitle={site?.record.name}
              hasChevron={false}
              onPress={() => onSelect(customer.id, site?.id ?? null)}
            />
          ))}
      </RowSection>
      <RowSection title={t('startVisit.suggestions.nearby')}>
        {nearbySites.map(nearbySite => (
          <NearbySiteRow
            key={nearbySite.site.id}
            {...nearbySite}
            onSelect={onSelect}
          />
        ))}
      </RowSection>
    </>
  );
}
