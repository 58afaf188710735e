import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeForms} from '../../database/forms/queries';
import {getFormTitle} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useLanguage} from '../../i18n';
import {useCurrentCompanyId} from '../../session/hooks';
import {FilterChip} from '../lists/FilterChip';

interface Props {
  formId: string | undefined;
  onChange: (formId: string | undefined) => void;
}

/** Offers archived forms too, since their visits remain. */
export function FormFilterChip({formId, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const forms = useLiveQuery(observeForms, useCurrentCompanyId()) ?? [];
  const options = forms
    .map(({id, definition}) => ({
      value: id,
      label: getFormTitle(definition, language),
      icon: definition.icon,
      tone: definition.tone,
    }))
    .sort((left, right) => left.label.localeCompare(right.label, language));

  return (
    <FilterChip
      label={t('filters.form')}
      anyLabel={t('filters.anyForm')}
      anyIcon="layoutGrid"
      options={options}
      value={formId}
      onChange={onChange}
    />
  );
}
