import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SessionExpiredBanner} from '../../components/account/SessionExpiredBanner';
import {CompanyHeader} from '../../components/company/CompanyHeader';
import {FirstFormCard} from '../../components/formBuilder/FirstFormCard';
import {JoinRequestNotice} from '../../components/members/JoinRequestNotice';
import {NoCrewCard} from '../../components/members/NoCrewCard';
import {SearchButton} from '../../components/search/SearchButton';
import {Screen} from '../../components/ui';
import {EditNotices} from '../../components/visits/EditNotices';
import {useVisitFilters} from '../../components/visits/useVisitFilters';
import {VisitList} from '../../components/visits/VisitList';
import {DraftsWithoutHome} from '../home/components/DraftsWithoutHome';
import {FeedToolbar} from './components/FeedToolbar';
import {MostFailedQuestions} from './components/MostFailedQuestions';
import {TodayCard} from './components/TodayCard';

export function DashboardScreen(): ReactElement {
  const {t} = useTranslation();
  const filters = useVisitFilters();

  return (
    <Screen header={<CompanyHeader action={<SearchButton />} />}>
      <VisitList
        filter={filters.filter}
        isFiltered={filters.isFiltered}
        onClearFilters={filters.clearValues}
        emptyState={{
          icon: 'clipboardList',
          title: t('dashboard.noVisits'),
          message: t('dashboard.emptyMessage'),
        }}
        header={
          <>
            <SessionExpiredBanner />
            <FirstFormCard />
            <JoinRequestNotice />
            <NoCrewCard />
            <EditNotices />
            <DraftsWithoutHome />
            <TodayCard />
            <FeedToolbar filters={filters} />
            <MostFailedQuestions filters={filters} />
          </>
        }
      />
    </Screen>
  );
}
