import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateRangeChip} from '../../../components/lists/DateRangeChip';
import {
  Chip,
  ChipRow,
  type DateRange,
  toggleValue,
} from '../../../components/ui';
import type {SearchScope} from '../../../database/visits/filter';

const SCOPES: SearchScope[] = ['customer', 'site', 'workOrder'];

interface Props {
  /** None means all three. */
  scopes: SearchScope[];
  dateRange: DateRange | null;
  onChangeScopes: (scopes: SearchScope[]) => void;
  onChangeDateRange: (dateRange: DateRange | null) => void;
}

export function SearchFilters({
  scopes,
  dateRange,
  onChangeScopes,
  onChangeDateRange,
}: Props): ReactElement {
  const {t} = useTranslation();

  return (
    <ChipRow label={t('search.filters')}>
      <DateRangeChip value={dateRange} onChange={onChangeDateRange} />
      {SCOPES.map(scope => (
        <Chip
          key={scope}
          role="checkbox"
          label={t(`common.${scope}`)}
          isSelected={scopes.includes(scope)}
          onPress={() => onChangeScopes(toggleValue(scopes, scope))}
        />
      ))}
    </ChipRow>
  );
}
