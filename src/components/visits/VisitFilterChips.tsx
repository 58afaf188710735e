import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeVisitAuthors} from '../../database/dashboard/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {usePermission} from '../../session/hooks';
import {FilterChip} from '../lists/FilterChip';
import {Chip, DateRangeSheet, useDateRangeLabel, useDisclosure} from '../ui';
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
  const getDateRangeLabel = useDateRangeLabel();
  const dateSheet = useDisclosure();

  return (
    <>
      {canViewAllVisits && (
        <FilterChip
          label={t('filters.crew')}
          anyLabel={t('filters.anyCrew')}
          options={authors.map(({userId, displayName, status}) => ({
            value: userId,
            label: displayName,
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
      <Chip
        label={
          values.dateRange
            ? getDateRangeLabel(values.dateRange)
            : t('common.dateRange.title')
        }
        hasDropdown
        isSelected={values.dateRange !== null}
        onPress={dateSheet.open}
      />
      <DateRangeSheet
        isVisible={dateSheet.isVisible}
        onClose={dateSheet.close}
        value={values.dateRange}
        onChange={dateRange => changeValues({dateRange})}
      />
    </>
  );
}
