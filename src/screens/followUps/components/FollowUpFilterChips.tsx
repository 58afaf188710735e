import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FOLLOW_UP_STATES} from '../../../components/followUps/FollowUpStatePill';
import {FilterChip} from '../../../components/lists/FilterChip';
import {Chip, ChipRow} from '../../../components/ui';
import {FormFilterChip} from '../../../components/visits/FormFilterChip';
import type {FollowUpFilters} from '../useFollowUpFilters';
import {SiteFilterChip} from './SiteFilterChip';

interface Props {
  filters: FollowUpFilters;
}

export function FollowUpFilterChips({filters}: Props): ReactElement {
  const {t} = useTranslation();
  const {values, isCompanyWide, changeValues} = filters;

  return (
    <ChipRow label={t('filters.title')}>
      <FilterChip
        label={t('followUps.notClosed')}
        title={t('followUps.state')}
        anyLabel={t('followUps.notClosed')}
        options={[
          ...FOLLOW_UP_STATES.map(value => ({
            value,
            label: t(`followUps.states.${value}`),
          })),
          {value: 'all' as const, label: t('common.all')},
        ]}
        value={values.state}
        onChange={state => changeValues({state})}
      />
      <Chip
        role="checkbox"
        label={t('followUps.mine')}
        isSelected={values.isMine}
        onPress={() => changeValues({isMine: !values.isMine})}
      />
      <Chip
        role="checkbox"
        label={t('followUps.overdue')}
        isSelected={values.isOverdue}
        onPress={() => changeValues({isOverdue: !values.isOverdue})}
      />
      {isCompanyWide && (
        <>
          <SiteFilterChip
            siteId={values.siteId}
            onChange={siteId => changeValues({siteId})}
          />
          <FormFilterChip
            formId={values.formId}
            onChange={formId => changeValues({formId})}
          />
        </>
      )}
    </ChipRow>
  );
}
