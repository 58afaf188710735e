import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerOrSiteRow} from '../../../components/customers/CustomerOrSiteRow';
import {RowSection} from '../../../components/lists/RowSection';
import {formatDistance} from '../../../components/location/distance';
import type {SiteDistance} from '../siteLocation';

const MAX_SITE_COUNT = 4;

interface Props {
  siteDistances: SiteDistance[];
  onSelect: (siteId: string) => void;
}

export function SiteSuggestions({
  siteDistances,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <RowSection title={t('startVisit.suggestions.sites')}>
      {siteDistances.slice(0, MAX_SITE_COUNT).map(({site, distanceMeters}) => (
        <CustomerOrSiteRow
          key={site.id}
          row={site}
          value={
            Number.isFinite(distanceMeters)
              ? formatDistance(distanceMeters)
              : undefined
          }
          hasChevron={false}
          onPress={() => onSelect(site.id)}
        />
      ))}
    </RowSection>
  );
}
