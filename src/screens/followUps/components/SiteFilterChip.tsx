import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../../components/lists/FilterChip';
import {
  observeCustomers,
  observeSites,
} from '../../../database/customers/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useCurrentCompanyId} from '../../../session/hooks';

interface Props {
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

/** Each site shows its customer, since names such as "Lot 18" recur. */
export function SiteFilterChip({siteId, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const companyId = useCurrentCompanyId();
  const sites = useLiveQuery(observeSites, companyId);
  const customers = useLiveQuery(observeCustomers, companyId);
  const options = useMemo(() => {
    const customerNames = new Map(
      customers?.map(({id, record}) => [id, record.name]),
    );
    return (sites ?? []).map(({id, record}) => ({
      value: id,
      label: record.name,
      description: customerNames.get(record.customerId),
    }));
  }, [sites, customers]);

  return (
    <FilterChip
      label={t('common.site')}
      anyLabel={t('filters.anySite')}
      options={options}
      value={siteId}
      onChange={onChange}
    />
  );
}
