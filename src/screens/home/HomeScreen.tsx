import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';
import {SessionExpiredBanner} from '../../components/account/SessionExpiredBanner';
import {CompanyHeader} from '../../components/company/CompanyHeader';
import {RowSection} from '../../components/lists/RowSection';
import {SearchButton} from '../../components/search/SearchButton';
import {Screen, ScreenScrollView} from '../../components/ui';
import {EditNotices} from '../../components/visits/EditNotices';
import {observeVisitDrafts} from '../../database/drafts/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useMemberships} from '../../session/hooks';
import {useSubscription} from '../subscription/useSubscription';
import {AssignedFollowUpsRow} from './components/AssignedFollowUpsRow';
import {DraftCard} from './components/DraftCard';
import {DraftRow} from './components/DraftRow';
import {DueNextSteps} from './components/DueNextSteps';
import {FormGrid} from './components/FormGrid';
import {Greeting} from './components/Greeting';
import {SubscriptionNotice} from './components/SubscriptionNotice';
import {UnsentWork} from './components/UnsentWork';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const refreshProps = useSyncRefresh();
  const subscription = useSubscription();
  const memberships = useMemberships();
  const [latestDraft, ...otherDrafts] = useLiveQuery(observeVisitDrafts) ?? [];
  const notice = <SubscriptionNotice subscription={subscription} />;

  return (
    <Screen header={<CompanyHeader action={<SearchButton />} />}>
      <ScreenScrollView refreshControl={<RefreshControl {...refreshProps} />}>
        <Greeting />
        <SessionExpiredBanner />
        <EditNotices />
        {latestDraft && <DraftCard key={latestDraft.id} draft={latestDraft} />}
        <UnsentWork isUnderCard={latestDraft !== undefined} />
        {subscription.needsAttention && notice}
        <RowSection title={t('home.drafts.others')} collapsedCount={2}>
          {otherDrafts.map(draft => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </RowSection>
        {memberships.map(({companyId}) => (
          <AssignedFollowUpsRow key={companyId} companyId={companyId} />
        ))}
        <DueNextSteps />
        <FormGrid />
        {!subscription.needsAttention &&
          subscription.state === 'trial' &&
          notice}
      </ScreenScrollView>
    </Screen>
  );
}
