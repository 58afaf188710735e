import type {ReactElement, ReactNode} from 'react';
import {useFormState, type UseFormReturn, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField, useErrorToast} from '../../../components/ui';
import {
  observeCustomer,
  observeCustomers,
  observeCustomerSites,
  observeSite,
} from '../../../database/customers/queries';
import {createCustomer, createSite} from '../../../database/customers/writes';
import {useLiveQuery, useRetainedLiveQuery} from '../../../hooks/useLiveQuery';
import {useServices} from '../../../services';
import {useSession} from '../../../session/hooks';
import {locateSite, sortSitesByDistance, usePreciseFix} from '../siteLocation';
import type {SubjectRequirements, SubjectValues} from '../subjectSchema';
import {CustomerSuggestions} from './CustomerSuggestions';
import {NameField} from './NameField';
import {SiteSuggestions} from './SiteSuggestions';

interface Props {
  form: Pick<
    UseFormReturn<SubjectValues>,
    'control' | 'setValue' | 'clearErrors'
  >;
  companyId: string;
  requirements: SubjectRequirements;
  /** Whether the phone's location is the visit's, which is not so for a later edit. */
  isOnSite: boolean;
  /** Shown above the suggestions, which would otherwise push it out of view. */
  children?: ReactNode;
}

/** The customer, site and work order of a visit, with suggestions for what is still blank. */
export function SubjectFields({
  form,
  companyId,
  requirements,
  isOnSite,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {location} = useServices();
  const showError = useErrorToast();
  const fix = usePreciseFix(isOnSite);
  const {control} = form;
  const {errors} = useFormState({control});
  const [customerId, siteId] = useWatch({
    control,
    name: ['customerId', 'siteId'],
  });
  const customers = useLiveQuery(observeCustomers, companyId);
  const customer = useRetainedLiveQuery(observeCustomer, customerId);
  const sites = useLiveQuery(observeCustomerSites, customerId ?? '');
  const site = useRetainedLiveQuery(observeSite, siteId);

  function selectSubject(
    newCustomerId: string | null,
    newSiteId: string | null,
  ): void {
    form.setValue('customerId', newCustomerId, {shouldDirty: true});
    form.setValue('siteId', newSiteId, {shouldDirty: true});
    form.clearErrors(['customerId', 'siteId']);
  }

  async function addSite(ownerId: string, name: string): Promise<string> {
    const id = await createSite(session, companyId, {
      customerId: ownerId,
      name,
      lat: fix?.lat,
      lng: fix?.lng,
    });
    if (isOnSite && !fix) {
      locateSite(session, location, id).catch(showError);
    }
    return id;
  }

  return (
    <>
      <Card gap="lg">
        <NameField
          kind="customer"
          rows={customers}
          selectedRow={customer}
          isRequired={requirements.isCustomerRequired}
          errorKey={errors.customerId?.message}
          onChange={id => selectSubject(id, id === customerId ? siteId : null)}
          createRow={name => createCustomer(session, companyId, {name})}
        />
        {customerId !== null && (
          <NameField
            kind="site"
            rows={sites}
            selectedRow={site}
            isRequired={requirements.isSiteRequired}
            errorKey={errors.siteId?.message}
            onChange={id => selectSubject(customerId, id)}
            createRow={name => addSite(customerId, name)}
          />
        )}
        <FormTextField
          control={control}
          name="workOrder"
          label={t('common.workOrder')}
          placeholder={t('startVisit.optional')}
          icon="hash"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Card>
      {children}
      {customerId === null && (
        <CustomerSuggestions
          companyId={companyId}
          fix={fix}
          onSelect={selectSubject}
        />
      )}
      {customerId !== null && siteId === null && sites && (
        <SiteSuggestions
          siteDistances={sortSitesByDistance(sites, fix)}
          onSelect={id => selectSubject(customerId, id)}
        />
      )}
    </>
  );
}
