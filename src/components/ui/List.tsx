import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {ErrorState} from './ErrorState';
import {KeyboardScrollView} from './KeyboardScrollView';
import {ListCell} from './ListCell';
import {ListSkeleton} from './ListSkeleton';
import {useContentPadding} from './useContentPadding';

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** Undefined while loading. */
  items: readonly Item[] | undefined;
  emptyState?: EmptyStateProps;
  /** An empty list then says that nothing matches. */
  isFiltered?: boolean;
  onClearFilters?: () => void;
  /** Shown when there are no items. */
  error?: unknown;
  onRetry?: () => void;
  /** Scrolls with the items, and stays in every state. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

export function List<Item>({
  items,
  emptyState,
  isFiltered,
  onClearFilters,
  error,
  onRetry,
  header,
  ...listProps
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  const contentPadding = useContentPadding();

  function renderEmptyContent(): ReactElement | undefined {
    if (error) {
      return <ErrorState error={error} onRetry={onRetry} />;
    }
    if (items === undefined) {
      return <ListSkeleton />;
    }
    if (isFiltered) {
      return (
        <EmptyState
          icon="searchX"
          tone="gray"
          title={t('common.list.noMatchesTitle')}
          message={t('common.list.noMatchesMessage')}
          action={
            onClearFilters && {
              label: t('common.list.clearFilters'),
              onPress: onClearFilters,
            }
          }
        />
      );
    }
    return emptyState && <EmptyState {...emptyState} />;
  }

  return (
    <FlashList
      data={items}
      renderScrollComponent={KeyboardScrollView}
      contentContainerStyle={contentPadding}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={renderEmptyContent()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: {height: spacing.md},
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
