import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {
  Card,
  FieldFrame,
  FormTextField,
  SegmentedControl,
} from '../../components/ui';
import {LANGUAGE_OPTIONS, useLanguage} from '../../i18n';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import {nameRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';

const schema = object({name: nameRule});

export function CreateCompanyScreen(): ReactElement {
  const {t} = useTranslation();
  const {locale} = useServices();
  const session = useSession();
  const [defaultLanguage, setDefaultLanguage] = useState(useLanguage());
  // Every attempt sends the same id, so a retry after a lost response creates one company.
  const [id] = useState(() => generateUuid());
  const form = useSubmitForm({
    schema,
    defaultValues: {name: ''},
    onSubmit: async ({name}) => {
      await session.api.client.createCompany({
        id,
        name,
        defaultLanguage,
        timeZone: locale.getTimeZone(),
      });
      await session.refreshAccount();
      session.selectCompany(id);
    },
  });

  return (
    <FormScreen
      title={t('companies.create.title')}
      subtitle={t('companies.create.description')}
      form={form}
      submitLabel={t('companies.create.title')}>
      <Card gap="lg">
        <FormTextField
          control={form.control}
          name="name"
          icon="building"
          label={t('companies.create.name')}
          hint={t('companies.create.nameHint')}
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
        />
        <FieldFrame
          label={t('companies.create.language')}
          hint={t('companies.create.languageHint')}>
          <SegmentedControl
            label={t('companies.create.language')}
            options={LANGUAGE_OPTIONS}
            value={defaultLanguage}
            onChange={setDefaultLanguage}
          />
        </FieldFrame>
      </Card>
    </FormScreen>
  );
}
