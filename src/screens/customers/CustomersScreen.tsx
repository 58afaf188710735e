import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCompanyCaption} from '../../components/company/useCompanyCaption';
import {CustomerOrSiteRow} from '../../components/customers/CustomerOrSiteRow';
import {SyncedList} from '../../components/lists/SyncedList';
import {useDownloadState} from '../../components/sync/useDownloadState';
import {
  IconButton,
  Row,
  RowGroup,
  Screen,
  SearchField,
  TabHeader,
} from '../../components/ui';
import {observeCustomers} from '../../database/customers/queries';
import {useRetainedLiveQuery} from '../../hooks/useLiveQuery';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useCurrentCompanyId} from '../../session/hooks';
import {spacing} from '../../theme';
import {ImportCustomersButton} from '../customerImport/ImportCustomersButton';

export function CustomersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const companyId = useCurrentCompanyId();
  const companyCaption = useCompanyCaption(companyId);
  const [text, setText] = useState('');
  const {limit, loadNextPage} = usePageLimit(text);
  const customers = useRetainedLiveQuery(observeCustomers, companyId, {
    text,
    limit,
  });
  const downloadState = useDownloadState(companyId, 'customers');
  const addAction = {
    icon: 'plus',
    label: t('customers.add'),
    onPress: () => navigation.navigate('CustomerForm', {}),
  } as const;

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Customers')}
          subtitle={companyCaption}
          right={
            <Row>
              <ImportCustomersButton />
              <IconButton {...addAction} />
            </Row>
          }
        />
      }>
      <View style={styles.search}>
        <SearchField
          label={t('customers.search')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <SyncedList
        items={customers}
        downloadState={downloadState}
        loadNextPage={loadNextPage}
        keyExtractor={customer => customer.id}
        renderItem={({item}) => (
          <RowGroup>
            <CustomerOrSiteRow
              row={item}
              onPress={() =>
                navigation.navigate('CustomerDetail', {customerId: item.id})
              }
            />
          </RowGroup>
        )}
        isFiltered={text.trim() !== ''}
        onClearFilters={() => setText('')}
        emptyState={{
          icon: 'users',
          title: t('customers.emptyTitle'),
          message: t('customers.emptyMessage'),
          action: {...addAction, label: t('customers.addFirst')},
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
