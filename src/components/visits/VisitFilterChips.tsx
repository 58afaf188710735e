import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeVisitAuthors} from '../../database/dashboard/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {usePermission} from '../../session/hooks';
import {DateRangeChip} from '../lists/DateRangeChip';
import {FilterChip} from '../lists/FilterChip';
import {FormFilterChip} from './FormFilterChip';
import type {VisitFilters} from './useVisitFilters';

interface Props {
  filters: VisitFilters;
}

/** The crew, form and date chips. The caller supplies their row. */
export function VisitFilterChips({filters}: Props): ReactElement {
  const {t} = useTranslation();
  const {values, filter, changeValues} = filters;
  const canViewAllVisits = usePermission('viewAllVisits');
  const authors = useLiveQuery(observeVisitAuthors, filter.companyId) ?? [];

  return (
    <>
      {canViewAllVisits && (
        <FilterChip
          label={t('filters.crew')}
          anyLabel={t('filters.anyCrew')}
          anyIcon="users"
          options={authors.map(({userId, displayName, status}) => ({
            value: userId,
            label: displayName,
            hasAvatar: true,
            description:
              status === 'removed' ? t('filters.formerMember') : undefined,
          }))}
          value={values.userId}
          onChange={userId => changeValues({userId})}
        />
      )}
      <FormFilterChip
        formId={values.formId}
        onChange={formId => changeValues({formId})}
      />
      <DateRangeChip
        value={values.dateRange}
        onChange={dateRange => changeValues({dateRange})}
      />
    </>
  );
}
