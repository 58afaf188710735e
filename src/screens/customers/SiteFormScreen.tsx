import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {number, object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {NEXT_KEY} from '../../components/form/inputProps';
import {useChangedValues} from '../../components/form/useChangedValues';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {Button, Card, FormTextField, useDisclosure} from '../../components/ui';
import {
  observeCustomer,
  observeCustomerSites,
  observeSite,
} from '../../database/customers/queries';
import type {CustomerRow, SiteRow} from '../../database/customers/table';
import {
  createSite,
  editSite,
  mergeSites,
} from '../../database/customers/writes';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {usePermission, useSession} from '../../session/hooks';
import {nameRule, shortTextRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {MergeSheet} from './components/MergeSheet';
import {SimilarNames} from './components/SimilarNames';
import {SiteLocationCard} from './components/SiteLocationCard';

const coordinateRule = number().defined().nullable();
const schema = object({
  name: nameRule,
  address: shortTextRule,
  lat: coordinateRule,
  lng: coordinateRule,
});

interface FormProps {
  customer: CustomerRow;
  site: SiteRow | null;
}

function SiteForm({customer, site}: FormProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const sites = useLiveQuery(observeCustomerSites, customer.id);
  const canMerge = usePermission('mergeCustomers', customer.companyId);
  const mergeSheet = useDisclosure();
  const selectChangedValues = useChangedValues(site?.record);
  const form = useSubmitForm({
    schema,
    defaultValues: {
      name: site?.record.name ?? '',
      address: site?.record.address ?? '',
      lat: site?.record.lat ?? null,
      lng: site?.record.lng ?? null,
    },
    onSubmit: formValues => {
      const values = {...formValues, address: formValues.address || null};
      return site
        ? editSite(session, site.id, selectChangedValues(values))
        : createSite(session, customer.companyId, {
            ...values,
            customerId: customer.id,
          });
    },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t(site ? 'customers.sites.edit' : 'customers.sites.add')}
      subtitle={customer.record.name}
      form={form}
      submitLabel={t('common.save')}>
      <Card gap="lg">
        <FormTextField
          {...NEXT_KEY}
          control={form.control}
          name="name"
          label={t('customers.fields.siteName')}
          placeholder={t('customers.fields.siteNameExample')}
          isRequired
          autoFocus={!site}
          autoCapitalize="words"
          autoCorrect={false}
          onSubmitEditing={() => form.setFocus('address')}
        />
        {!site && !form.isSubmitting && (
          <SimilarNames name={form.watch('name')} rows={sites} />
        )}
        <FormTextField
          control={form.control}
          name="address"
          label={t('customers.fields.address')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      </Card>
      <SiteLocationCard
        lat={form.watch('lat')}
        lng={form.watch('lng')}
        onChange={({lat, lng}) => {
          form.setValue('lat', lat, {shouldDirty: true});
          form.setValue('lng', lng, {shouldDirty: true});
        }}
      />
      {site && canMerge && sites && sites.length > 1 && (
        <>
          <Button
            variant="text"
            icon="merge"
            label={t('customers.merge.site.action')}
            onPress={mergeSheet.open}
          />
          <MergeSheet
            kind="site"
            disclosure={mergeSheet}
            source={site}
            rows={sites}
            mergeRows={async payload => {
              await mergeSites(session, payload);
              navigation.goBack();
            }}
          />
        </>
      )}
    </FormScreen>
  );
}

export function SiteFormScreen({
  route,
}: RootScreenProps<'SiteForm'>): ReactElement {
  const {customerId, siteId = null} = route.params;
  const {t} = useTranslation();
  const customer = useLiveQuery(observeCustomer, customerId);
  const site = useLiveQuery(observeSite, siteId);

  return customer && (site || !siteId) ? (
    <SiteForm customer={customer} site={site ?? null} />
  ) : (
    <MissingRecordScreen
      title={t('common.site')}
      isLoading={customer === undefined || site === undefined}
    />
  );
}
