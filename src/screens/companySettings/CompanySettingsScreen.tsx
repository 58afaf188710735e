import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AdminScreenGuard} from '../../components/company/AdminScreenGuard';
import {JoinCodeCard} from '../../components/company/JoinCodeCard';
import {FormScreen} from '../../components/form/FormScreen';
import {EMAIL_INPUT} from '../../components/form/inputProps';
import {useChangedValues} from '../../components/form/useChangedValues';
import {
  Card,
  FieldFrame,
  FormTextField,
  RowGroup,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
} from '../../components/ui';
import {editCompany} from '../../database/companies/writes';
import {useQueuedToast} from '../../hooks/useQueuedToast';
import {LANGUAGE_OPTIONS} from '../../i18n';
import {useSession} from '../../session/hooks';
import type {CompanyRecord} from '../../types';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {companySchema, splitEmailList} from './companySchema';
import {LogoField} from './components/LogoField';
import {TimeZoneField} from './components/TimeZoneField';

function CompanyForm({company}: {company: CompanyRecord}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showQueuedToast = useQueuedToast();
  const defaultValues = {
    name: company.name,
    phone: company.phone ?? '',
    defaultLanguage: company.defaultLanguage,
    timeZone: company.timeZone,
    followUpEmails: company.followUpEmails.join('\n'),
    crewSeesAllVisits: company.crewSeesAllVisits,
  };
  const selectChangedValues = useChangedValues(defaultValues);
  const form = useSubmitForm({
    schema: companySchema,
    defaultValues,
    onSubmit: async values => {
      const {phone, followUpEmails, ...changes} = selectChangedValues(values);
      await editCompany(session, company.id, {
        ...changes,
        phone: phone === '' ? null : phone,
        followUpEmails:
          followUpEmails === undefined
            ? undefined
            : splitEmailList(followUpEmails),
      });
      showQueuedToast(t('companySettings.saved'));
    },
    onSuccess: () => navigation.goBack(),
  });
  const {control} = form;
  const {field: language} = useController({control, name: 'defaultLanguage'});
  const {field: timeZone} = useController({control, name: 'timeZone'});
  const {field: visibility} = useController({
    control,
    name: 'crewSeesAllVisits',
  });

  return (
    <FormScreen
      title={t('companySettings.title')}
      form={form}
      submitLabel={t('common.save')}>
      <SectionHeader title={t('companySettings.sections.reports')} />
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          icon="building"
          label={t('companies.create.name')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <FormTextField
          control={control}
          name="phone"
          icon="phone"
          label={t('companySettings.phone')}
          inputMode="tel"
          enterKeyHint="done"
        />
        <LogoField company={company} />
      </Card>

      <SectionHeader title={t('companySettings.sections.region')} />
      <Card gap="lg">
        <FieldFrame
          label={t('companies.create.language')}
          hint={t('companies.create.languageHint')}>
          <SegmentedControl
            label={t('companies.create.language')}
            options={LANGUAGE_OPTIONS}
            value={language.value}
            onChange={language.onChange}
          />
        </FieldFrame>
        <TimeZoneField
          value={timeZone.value}
          savedValue={company.timeZone}
          onChange={timeZone.onChange}
        />
      </Card>

      <SectionHeader title={t('companySettings.sections.visits')} />
      <Card>
        <FormTextField
          {...EMAIL_INPUT}
          icon={undefined}
          multiline
          control={control}
          name="followUpEmails"
          label={t('companySettings.followUpEmails')}
          hint={t('companySettings.followUpEmailsHint')}
        />
      </Card>
      <RowGroup>
        <SwitchRow
          title={t('companySettings.crewSeesAllVisits')}
          subtitle={t('companySettings.crewSeesAllVisitsHint')}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      </RowGroup>
      <JoinCodeCard company={company} />
    </FormScreen>
  );
}

export function CompanySettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <AdminScreenGuard
      title={t('companySettings.title')}
      permission="manageCompany">
      {company => <CompanyForm company={company} />}
    </AdminScreenGuard>
  );
}
