import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {EMAIL_INPUT, NEXT_KEY} from '../../components/form/inputProps';
import {useChangedValues} from '../../components/form/useChangedValues';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {Card, FormTextField} from '../../components/ui';
import {
  observeCustomer,
  observeCustomers,
} from '../../database/customers/queries';
import type {CustomerRow} from '../../database/customers/table';
import {createCustomer, editCustomer} from '../../database/customers/writes';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import {
  nameRule,
  optionalEmailRule,
  shortTextRule,
} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {SimilarNames} from './components/SimilarNames';

const schema = object({
  name: nameRule,
  contactName: shortTextRule,
  phone: shortTextRule,
  email: shortTextRule.concat(optionalEmailRule),
});

function CustomerForm({
  customer,
}: {
  customer: CustomerRow | null;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const companyId = useCurrentCompanyId();
  const customers = useLiveQuery(observeCustomers, companyId);
  const createdId = useRef<string>(undefined);
  const selectChangedValues = useChangedValues(customer?.record);
  const form = useSubmitForm({
    schema,
    defaultValues: {
      name: customer?.record.name ?? '',
      contactName: customer?.record.contactName ?? '',
      phone: customer?.record.phone ?? '',
      email: customer?.record.email ?? '',
    },
    onSubmit: async ({name, contactName, phone, email}) => {
      const values = {
        name,
        contactName: contactName || null,
        phone: phone || null,
        email: email || null,
      };
      if (customer) {
        await editCustomer(session, customer.id, selectChangedValues(values));
      } else {
        createdId.current ??= await createCustomer(session, companyId, values);
      }
    },
    onSuccess: () =>
      navigation.dispatch(
        customer
          ? StackActions.pop()
          : StackActions.replace('CustomerDetail', {
              customerId: createdId.current,
            }),
      ),
  });

  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.add')}
      form={form}
      submitLabel={t('common.save')}>
      <Card gap="lg">
        <FormTextField
          {...NEXT_KEY}
          control={form.control}
          name="name"
          label={t('customers.fields.name')}
          icon="building"
          isRequired
          autoFocus={!customer}
          autoCapitalize="words"
          autoCorrect={false}
          onSubmitEditing={() => form.setFocus('contactName')}
        />
        {!customer && !form.isSubmitting && (
          <SimilarNames
            name={form.watch('name')}
            rows={customers}
            onSelect={({id}) =>
              navigation.navigate('CustomerDetail', {customerId: id})
            }
          />
        )}
      </Card>
      <Card gap="lg">
        <FormTextField
          {...NEXT_KEY}
          control={form.control}
          name="contactName"
          label={t('customers.fields.contactName')}
          icon="user"
          autoCapitalize="words"
          autoCorrect={false}
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormTextField
          {...NEXT_KEY}
          control={form.control}
          name="phone"
          label={t('customers.fields.phone')}
          icon="phone"
          inputMode="tel"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('customers.fields.email')}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}

export function CustomerFormScreen({
  route,
}: RootScreenProps<'CustomerForm'>): ReactElement {
  const {customerId = null} = route.params;
  const {t} = useTranslation();
  const customer = useLiveQuery(observeCustomer, customerId);

  return customerId && !customer ? (
    <MissingRecordScreen
      title={t('customers.edit')}
      isLoading={customer === undefined}
    />
  ) : (
    <CustomerForm customer={customer ?? null} />
  );
}
