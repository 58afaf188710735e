import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompanyCaption} from '../../components/company/useCompanyCaption';
import {SearchButton} from '../../components/search/SearchButton';
import {Chip, ChipRow, Screen, TabHeader} from '../../components/ui';
import {useVisitFilters} from '../../components/visits/useVisitFilters';
import {VisitFilterChips} from '../../components/visits/VisitFilterChips';
import {VisitList} from '../../components/visits/VisitList';
import {usePermission} from '../../session/hooks';
import {useStartVisit} from '../startVisit/useStartVisit';

export function VisitsScreen(): ReactElement {
  const {t} = useTranslation();
  const filters = useVisitFilters();
  const [isBadOnly, setIsBadOnly] = useState(false);
  const canLogVisits = usePermission('logVisits');
  const startVisit = useStartVisit();
  const {filter} = filters;
  const companyCaption = useCompanyCaption(filter.companyId);
  const startAction = {
    label: t('startVisit.title'),
    onPress: () => startVisit({companyId: filter.companyId}),
  };

  function clearFilters(): void {
    filters.clearValues();
    setIsBadOnly(false);
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Visits')}
          subtitle={companyCaption}
          right={<SearchButton />}
        />
      }>
      <VisitList
        filter={
          isBadOnly
            ? {...filter, hasBadResult: true}
            : {...filter, includesVoid: true}
        }
        isFiltered={filters.isFiltered || isBadOnly}
        onClearFilters={clearFilters}
        header={
          <ChipRow label={t('filters.title')}>
            <VisitFilterChips filters={filters} />
            <Chip
              role="checkbox"
              icon="flag"
              label={t('runner.review.bad')}
              isSelected={isBadOnly}
              onPress={() => setIsBadOnly(!isBadOnly)}
            />
          </ChipRow>
        }
        emptyState={{
          icon: 'clipboardList',
          title: t('visits.list.emptyTitle'),
          message: t(
            canLogVisits
              ? 'visits.list.emptyForCrew'
              : 'visits.list.emptyForOffice',
          ),
          action: canLogVisits ? startAction : undefined,
        }}
      />
    </Screen>
  );
}
