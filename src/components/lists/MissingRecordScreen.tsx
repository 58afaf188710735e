import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../ui';

interface Props {
  title: string;
  isLoading: boolean;
}

/** The screen of a record that is loading, or that this phone no longer holds. */
export function MissingRecordScreen({title, isLoading}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScreenScrollView>
        {isLoading ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            icon="searchX"
            tone="gray"
            title={t('lists.missingTitle')}
            message={t('lists.missingMessage')}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
