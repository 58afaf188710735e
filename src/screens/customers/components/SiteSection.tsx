import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CustomerOrSiteRow} from '../../../components/customers/CustomerOrSiteRow';
import {RowSection} from '../../../components/lists/RowSection';
import {Button} from '../../../components/ui';
import {observeCustomerSites} from '../../../database/customers/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';

interface Props {
  customerId: string;
  canEdit: boolean;
}

export function SiteSection({customerId, canEdit}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sites = useLiveQuery(observeCustomerSites, customerId);
  const openSiteForm = (siteId?: string): void =>
    navigation.navigate('SiteForm', {customerId, siteId});

  return (
    <>
      <RowSection title={t('customers.sites.title')} collapsedCount={3}>
        {sites?.map(site => (
          <CustomerOrSiteRow
            key={site.id}
            row={site}
            onPress={canEdit ? () => openSiteForm(site.id) : undefined}
          />
        ))}
      </RowSection>
      {canEdit && (
        <Button
          variant="dashed"
          icon="plus"
          label={t('customers.sites.add')}
          onPress={openSiteForm}
        />
      )}
    </>
  );
}
