import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Icon,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../../../components/ui';
import {observeRecentSearches} from '../../../database/recentSearches/queries';
import {clearRecentSearches} from '../../../database/recentSearches/writes';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useCurrentCompanyId, useSession} from '../../../session/hooks';
import {colors} from '../../../theme';

interface Props {
  onSelect: (text: string) => void;
}

export function RecentSearches({onSelect}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {database} = useSession();
  const companyId = useCurrentCompanyId();
  const texts = useLiveQuery(observeRecentSearches, companyId);
  const clearSearches = useExclusiveAction(() =>
    clearRecentSearches(database, companyId),
  );

  if (!texts) {
    return null;
  }
  if (texts.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        action={{label: t('common.clear'), onPress: clearSearches}}
      />
      <RowGroup>
        {texts.map(text => (
          <ListRow
            key={text}
            left={<Icon name="history" color={colors.textSecondary} />}
            title={text}
            hasChevron={false}
            onPress={() => onSelect(text)}
          />
        ))}
      </RowGroup>
    </>
  );
}
