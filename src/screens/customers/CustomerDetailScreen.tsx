import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NextStepCard} from '../../components/customers/NextStepCard';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {Button, Screen, ScreenHeader, SectionHeader} from '../../components/ui';
import {VisitList} from '../../components/visits/VisitList';
import {observeCustomer} from '../../database/customers/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {usePermission} from '../../session/hooks';
import {useStartVisit} from '../startVisit/useStartVisit';
import {ContactCard} from './components/ContactCard';
import {CustomerActions} from './components/CustomerActions';
import {SiteSection} from './components/SiteSection';

export function CustomerDetailScreen({
  route,
}: RootScreenProps<'CustomerDetail'>): ReactElement {
  const {t} = useTranslation();
  const customer = useLiveQuery(observeCustomer, route.params.customerId);
  const canEdit = usePermission('editCustomers', customer?.companyId);
  const canLogVisits = usePermission('logVisits', customer?.companyId);
  const seesAllVisits = usePermission('viewAllVisits', customer?.companyId);
  const startVisit = useStartVisit();
  if (!customer) {
    return (
      <MissingRecordScreen
        title={t('common.customer')}
        isLoading={customer === undefined}
      />
    );
  }

  const filter = {companyId: customer.companyId, customerId: customer.id};
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.customer')}
          right={canEdit && <CustomerActions customer={customer} />}
        />
      }
      footer={
        canLogVisits && (
          <Button
            isFlexible
            label={t('startVisit.title')}
            onPress={() => startVisit(filter)}
          />
        )
      }>
      <VisitList
        filter={{...filter, includesVoid: true}}
        header={
          <>
            <ContactCard customer={customer} />
            <NextStepCard {...filter} />
            <SiteSection customerId={customer.id} canEdit={canEdit} />
            <SectionHeader
              title={t(
                seesAllVisits ? 'customers.visits.all' : 'customers.visits.own',
              )}
            />
          </>
        }
        emptyState={{
          icon: 'clipboardList',
          tone: 'gray',
          title: t('customers.visits.emptyTitle'),
          message: t('customers.visits.emptyMessage'),
        }}
      />
    </Screen>
  );
}
