import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type CustomerOrSite,
  CustomerOrSiteRow,
} from '../../../components/customers/CustomerOrSiteRow';
import {Banner, Column} from '../../../components/ui';
import {findSimilarRows} from '../../../database/customers/nameMatches';

const MAX_ROW_COUNT = 3;

interface Props {
  /** The name being typed. */
  name: string;
  rows: CustomerOrSite[] | undefined;
  onSelect?: (row: CustomerOrSite) => void;
}

/** Warns that a new customer or site may exist already. */
export function SimilarNames({
  name,
  rows,
  onSelect,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const similarRows = useMemo(
    () => findSimilarRows(rows ?? [], name),
    [rows, name],
  );

  return similarRows.length > 0 ? (
    <Column>
      <Banner tone="amber" message={t('customers.picker.nearMatches')} />
      {similarRows.slice(0, MAX_ROW_COUNT).map(row => (
        <CustomerOrSiteRow
          key={row.id}
          row={row}
          onPress={onSelect && (() => onSelect(row))}
        />
      ))}
    </Column>
  ) : null;
}
