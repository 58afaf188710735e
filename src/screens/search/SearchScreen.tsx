import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  type DateRange,
  IconButton,
  Row,
  Screen,
  ScreenScrollView,
  SearchField,
  surfaces,
} from '../../components/ui';
import {useSubmittedRange} from '../../components/visits/useSubmittedRange';
import {VisitList} from '../../components/visits/VisitList';
import {saveRecentSearch} from '../../database/recentSearches/writes';
import {normalizeSearchText} from '../../database/searchText';
import type {SearchScope, VisitFilter} from '../../database/visits/filter';
import type {RootScreenProps} from '../../navigation/routes';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import {MAX_NAME_LENGTH} from '../../validation/rules';
import {RecentSearches} from './components/RecentSearches';
import {SearchFilters} from './components/SearchFilters';

export function SearchScreen({
  navigation,
}: RootScreenProps<'Search'>): ReactElement {
  const {t} = useTranslation();
  const {database} = useSession();
  const companyId = useCurrentCompanyId();
  const [text, setText] = useState('');
  const [scopes, setScopes] = useState<SearchScope[]>([]);
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const filter: VisitFilter = {
    companyId,
    includesVoid: true,
    search: {text, scopes},
    ...useSubmittedRange(dateRange),
  };
  const hasFilters = scopes.length > 0 || dateRange !== null;

  // A search that is not remembered loses no work, so the user is not interrupted.
  const saveSearch = useCallback(() => {
    saveRecentSearch(database, companyId, text).catch(console.warn);
  }, [database, companyId, text]);

  function clearFilters(): void {
    setScopes([]);
    setDateRange(null);
  }

  return (
    <Screen
      header={
        <Column gap="md" style={surfaces.header}>
          <Row>
            <IconButton
              icon="chevronLeft"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
            <Column isFlexible>
              <SearchField
                label={t('search.title')}
                value={text}
                onChangeText={setText}
                onSubmitEditing={saveSearch}
                maxLength={MAX_NAME_LENGTH}
                autoFocus
              />
            </Column>
          </Row>
          <SearchFilters
            scopes={scopes}
            dateRange={dateRange}
            onChangeScopes={setScopes}
            onChangeDateRange={setDateRange}
          />
        </Column>
      }>
      {normalizeSearchText(text) || dateRange ? (
        <VisitList
          filter={filter}
          hasCount
          isFiltered
          onClearFilters={hasFilters ? clearFilters : undefined}
          onOpenVisit={saveSearch}
        />
      ) : (
        <ScreenScrollView>
          <RecentSearches onSelect={setText} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
