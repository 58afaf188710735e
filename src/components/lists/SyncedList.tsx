import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {spacing} from '../../theme';
import {DownloadPending} from '../sync/DownloadPending';
import type {DownloadState} from '../sync/useDownloadState';
import {List} from '../ui';

type Props<Item> = ComponentProps<typeof List<Item>> & {
  downloadState: DownloadState;
  /** From `usePageLimit`. */
  loadNextPage: (loadedCount: number | undefined) => void;
};

/** A paged list of a company's records. It says that there are none only once all are pulled. */
export function SyncedList<Item>({
  downloadState,
  loadNextPage,
  items,
  emptyState,
  isFiltered,
  ...listProps
}: Props<Item>): ReactElement {
  const refreshProps = useSyncRefresh();
  const isDownloaded = downloadState === 'complete';

  return (
    <List
      {...listProps}
      {...refreshProps}
      items={items}
      emptyState={isDownloaded ? emptyState : undefined}
      isFiltered={isDownloaded && isFiltered}
      onEndReached={() => loadNextPage(items?.length)}
      onEndReachedThreshold={1}
      // By default the list would scroll to keep a new first item out of view.
      maintainVisibleContentPosition={{disabled: true}}
      ListFooterComponent={items && <DownloadPending state={downloadState} />}
      ListFooterComponentStyle={items?.length ? styles.footer : undefined}
    />
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.md},
});
