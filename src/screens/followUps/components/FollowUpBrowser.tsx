import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompanyCaption} from '../../../components/company/useCompanyCaption';
import {SyncedList} from '../../../components/lists/SyncedList';
import {useDownloadState} from '../../../components/sync/useDownloadState';
import {
  Button,
  IconButton,
  Screen,
  ScreenHeader,
  type TabHeader,
} from '../../../components/ui';
import {
  type FollowUpListItem,
  observeFollowUpCount,
  observeFollowUps,
} from '../../../database/followUps/queries';
import {observeMemberNames} from '../../../database/members/queries';
import {joinLabels} from '../../../forms/labels';
import {useLiveQuery, useRetainedLiveQuery} from '../../../hooks/useLiveQuery';
import {usePageLimit} from '../../../hooks/usePageLimit';
import type {FollowUpScope} from '../routes';
import {useFollowUpFilters} from '../useFollowUpFilters';
import {useSelection} from '../useSelection';
import {FollowUpCard} from './FollowUpCard';
import {FollowUpFilterChips} from './FollowUpFilterChips';
import {MAX_GROUPED_COUNT, OptionChips} from './OptionChips';
import {SelectionActions} from './SelectionActions';

interface Props {
  Header: typeof TabHeader | typeof ScreenHeader;
  scope?: FollowUpScope;
}

/** A screen of follow-ups, with filters and multiple selection. */
export function FollowUpBrowser({Header, scope = {}}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const filters = useFollowUpFilters(scope);
  const {filter} = filters;
  const selection = useSelection(filter);
  const {limit, loadNextPage} = usePageLimit(JSON.stringify(filter));
  const items = useRetainedLiveQuery(observeFollowUps, filter, limit);
  const count = useRetainedLiveQuery(observeFollowUpCount, filter);
  const memberNames = useLiveQuery(observeMemberNames, filter.companyId);
  const companyCaption = useCompanyCaption(filter.companyId);
  const downloadState = useDownloadState(filter.companyId, 'visits');
  const hasOptionChips =
    selection.isActive && count !== undefined && count <= MAX_GROUPED_COUNT;

  const openFollowUp = useCallback(
    (followUpId: string) => navigation.navigate('FollowUpDetail', {followUpId}),
    [navigation],
  );

  function renderItem({item}: {item: FollowUpListItem}): ReactElement {
    const {id, assigneeId} = item.followUp;
    return (
      <FollowUpCard
        item={item}
        assigneeName={assigneeId ? memberNames?.get(assigneeId) : undefined}
        isSelected={
          selection.isActive ? selection.selectedIds.includes(id) : undefined
        }
        onOpen={openFollowUp}
        onToggle={selection.toggleId}
      />
    );
  }

  const header = selection.isActive ? (
    <ScreenHeader
      leading="close"
      title={t('followUps.selected', {count: selection.selectedIds.length})}
      onBack={selection.endSelection}
      right={
        <Button
          variant="text"
          label={t(
            selection.isAllSelected
              ? 'followUps.selectNone'
              : 'followUps.selectAll',
          )}
          onPress={selection.toggleAll}
        />
      }
    />
  ) : (
    <Header
      title={t('followUps.listTitle')}
      subtitle={joinLabels(
        companyCaption,
        count ? t('followUps.count', {count}) : null,
      )}
      right={
        count ? (
          <IconButton
            icon="listChecks"
            label={t('followUps.select')}
            onPress={selection.startSelection}
          />
        ) : null
      }
    />
  );

  return (
    <Screen
      header={header}
      footer={
        selection.isActive && (
          <SelectionActions
            companyId={filter.companyId}
            followUpIds={selection.selectedIds}
            onEdited={selection.endSelection}
            onShared={selection.markShared}
          />
        )
      }>
      <SyncedList
        header={
          <>
            <FollowUpFilterChips filters={filters} />
            {hasOptionChips && (
              <OptionChips filter={filter} selection={selection} />
            )}
          </>
        }
        items={items}
        renderItem={renderItem}
        keyExtractor={item => item.followUp.id}
        downloadState={downloadState}
        loadNextPage={loadNextPage}
        isFiltered={filters.isFiltered}
        onClearFilters={filters.clearValues}
        emptyState={{
          icon: 'circleCheck',
          tone: 'green',
          title: t('followUps.emptyTitle'),
          message: t('followUps.emptyMessage'),
        }}
      />
    </Screen>
  );
}
