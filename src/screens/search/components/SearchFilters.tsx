import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Chip,
  ChipRow,
  type DateRange,
  DateRangeSheet,
  useDateRangeLabel,
  useDisclosure,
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
  const getDateRangeLabel = useDateRangeLabel();
  const sheet = useDisclosure();

  function toggleScope(scope: SearchScope): void {
    onChangeScopes(
      scopes.includes(scope)
        ? scopes.filter(otherScope => otherScope !== scope)
        : [...scopes, scope],
    );
  }

  return (
    <>
      <ChipRow label={t('search.filters')}>
        <Chip
          label={
            dateRange
              ? getDateRangeLabel(dateRange)
              : t('common.dateRange.title')
          }
          hasDropdown
          isSelected={dateRange !== null}
          onPress={() => {
            Keyboard.dismiss();
            sheet.open();
          }}
        />
        {SCOPES.map(scope => (
          <Chip
            key={scope}
            role="checkbox"
            label={t(`common.${scope}`)}
            isSelected={scopes.includes(scope)}
            onPress={() => toggleScope(scope)}
          />
        ))}
      </ChipRow>
      <DateRangeSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        value={dateRange}
        onChange={onChangeDateRange}
      />
    </>
  );
}
