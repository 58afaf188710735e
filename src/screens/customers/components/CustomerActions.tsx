import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, MenuButton, useDisclosure} from '../../../components/ui';
import {observeCustomers} from '../../../database/customers/queries';
import type {CustomerRow} from '../../../database/customers/table';
import {mergeCustomers} from '../../../database/customers/writes';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {usePermission, useSession} from '../../../session/hooks';
import {MergeSheet} from './MergeSheet';

interface Props {
  customer: CustomerRow;
}

/** The header's button: Edit, or a menu for someone who may also merge. */
export function CustomerActions({customer}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const canMerge = usePermission('mergeCustomers', customer.companyId);
  const customers = useLiveQuery(observeCustomers, customer.companyId);
  const mergeSheet = useDisclosure();
  const editAction = {
    icon: 'pencil',
    label: t('customers.edit'),
    onPress: () =>
      navigation.navigate('CustomerForm', {customerId: customer.id}),
  } as const;

  if (!canMerge) {
    return <IconButton {...editAction} />;
  }
  return (
    <>
      <MenuButton
        title={customer.record.name}
        items={[
          editAction,
          {
            icon: 'merge',
            label: t('customers.merge.customer.action'),
            description: t('customers.merge.description'),
            onPress: mergeSheet.open,
          },
        ]}
      />
      <MergeSheet
        kind="customer"
        disclosure={mergeSheet}
        source={customer}
        rows={customers ?? []}
        mergeRows={payload => mergeCustomers(session, payload)}
      />
    </>
  );
}
