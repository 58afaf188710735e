import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {findMatchingRows} from '../../database/customers/nameMatches';
import {MAX_NAME_LENGTH} from '../../validation/rules';
import {
  BottomSheet,
  Button,
  Column,
  SearchField,
  type SheetProps,
  Text,
} from '../ui';
import {type CustomerOrSite, CustomerOrSiteRow} from './CustomerOrSiteRow';

const MAX_ROW_COUNT = 30;

interface Props extends SheetProps {
  searchLabel: string;
  /** Shown while there are no rows and nothing is typed. */
  emptyMessage: string;
  rows: CustomerOrSite[];
  onSelect: (row: CustomerOrSite) => void;
  /** Offers to add the typed name, below its near matches. */
  onCreate?: (name: string) => void;
}

/** Finds a customer or a site by name. The caller closes it. */
export function NamePickerSheet({
  searchLabel,
  emptyMessage,
  rows,
  onSelect,
  onCreate,
  onClosed,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const name = text.trim();
  const matches = useMemo(() => findMatchingRows(rows, name), [rows, name]);
  const hasMatches = matches.length > 0;
  const canCreate = onCreate !== undefined && name !== '';

  return (
    <BottomSheet
      {...sheetProps}
      onClosed={() => {
        setText('');
        onClosed?.();
      }}
      footer={
        canCreate && (
          <Button
            isFlexible
            variant={hasMatches ? 'secondary' : 'primary'}
            icon="plus"
            label={t('customers.picker.add', {name})}
            onPress={() => onCreate(name)}
          />
        )
      }>
      <SearchField
        label={searchLabel}
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        autoFocus={onCreate !== undefined && rows.length === 0}
        maxLength={MAX_NAME_LENGTH}
      />
      <Column style={styles.results}>
        {canCreate && hasMatches && (
          <Text variant="caption">{t('customers.picker.nearMatches')}</Text>
        )}
        {matches.slice(0, MAX_ROW_COUNT).map(row => (
          <CustomerOrSiteRow
            key={row.id}
            row={row}
            hasChevron={false}
            onPress={() => onSelect(row)}
          />
        ))}
        {!hasMatches && (
          <Text variant="caption" align="center">
            {name ? t('common.list.noMatchesTitle') : emptyMessage}
          </Text>
        )}
        {matches.length > MAX_ROW_COUNT && (
          <Text variant="caption" align="center">
            {t('common.list.searchForMore')}
          </Text>
        )}
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the search field still while typing narrows the rows.
  results: {minHeight: 210},
});
