import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AdminScreenGuard} from '../../components/company/AdminScreenGuard';
import {JoinCodeCard} from '../../components/company/JoinCodeCard';
import {RowSection} from '../../components/lists/RowSection';
import {
  Button,
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SearchField,
} from '../../components/ui';
import {observeMembers} from '../../database/members/queries';
import type {MemberRow} from '../../database/members/table';
import {normalizeSearchText} from '../../database/searchText';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {CompanyRecord, MembershipStatus} from '../../types';
import {MemberListRow} from './components/MemberListRow';

const MAX_MEMBERS_WITHOUT_SEARCH = 8;
const COLLAPSED_ROW_COUNT = 30;

function MemberList({company}: {company: CompanyRecord}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const allMembers = useLiveQuery(observeMembers, company.id);
  const members = allMembers?.filter(({status}) => status !== 'removed') ?? [];
  const matches = members.filter(({searchText}) =>
    searchText.includes(normalizeSearchText(query)),
  );

  function renderSection(
    status: Exclude<MembershipStatus, 'removed'>,
    rows: MemberRow[],
  ): ReactElement {
    return (
      <RowSection
        title={t(`members.sections.${status}`)}
        collapsedCount={COLLAPSED_ROW_COUNT}>
        {rows
          .filter(member => member.status === status)
          .map(member => (
            <MemberListRow
              key={member.id}
              member={member}
              onPress={() =>
                navigation.navigate('MemberDetail', {membershipId: member.id})
              }
            />
          ))}
      </RowSection>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('members.title')} subtitle={company.name} />
      }
      footer={
        <Button
          isFlexible
          icon="userPlus"
          label={t('members.invite.title')}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }>
      <ScreenScrollView>
        {renderSection('requested', members)}
        <JoinCodeCard company={company} />
        {(members.length > MAX_MEMBERS_WITHOUT_SEARCH || query !== '') && (
          <SearchField
            label={t('common.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        {renderSection('invited', matches)}
        {renderSection('active', matches)}
        {!allMembers && <ListSkeleton />}
        {query !== '' && matches.length === 0 && (
          <EmptyState
            icon="searchX"
            tone="gray"
            title={t('common.list.noMatchesTitle')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

export function MembersScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <AdminScreenGuard title={t('members.title')} permission="manageMembers">
      {company => <MemberList company={company} />}
    </AdminScreenGuard>
  );
}
