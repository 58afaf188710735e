import type {ReactNode} from 'react';
import {formatDistance} from '../../../components/location/distance';
import {ListRow} from '../../../components/ui';
import {observeCustomer} from '../../../database/customers/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import type {SiteDistance} from '../siteLocation';

interface Props extends SiteDistance {
  onSelect: (customerId: string, siteId: string) => void;
}

export function NearbySiteRow({
  site,
  distanceMeters,
  onSelect,
}: Props): ReactNode {
  const customer = useLiveQuery(observeCustomer, site.customerId);
  return (
    customer && (
      <ListRow
        icon="mapPin"
        tone="teal"
        title={site.record.name}
        subtitle={customer.record.name}
        value={formatDistance(distanceMeters)}
        hasChevron={false}
        onPress={() => onSelect(customer.id, site.id)}
      />
    )
  );
}
