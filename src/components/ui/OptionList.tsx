import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from './Avatar';
import {Divider} from './Divider';
import type {Option} from './option';
import {OptionRow} from './OptionRow';
import {SearchField} from './SearchField';
import {Text} from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_RENDERED_OPTIONS = 200;

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | null | undefined)[];
  isMultiple?: boolean;
  onPress: (value: Value) => void;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** The searchable content of a select sheet. */
export function OptionList<Value>({
  label,
  options,
  selectedValues,
  isMultiple = false,
  onPress,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(option =>
    foldText(option.label).includes(foldText(query)),
  );
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {matches.slice(0, MAX_RENDERED_OPTIONS).map((option, index) => (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <OptionRow
              title={option.label}
              subtitle={option.description}
              left={
                option.hasAvatar && <Avatar name={option.label} size={42} />
              }
              icon={option.icon}
              tone={option.tone}
              isMultiple={isMultiple}
              isSelected={selectedValues.includes(option.value)}
              onPress={() => onPress(option.value)}
            />
          </Fragment>
        ))}
      </View>
      {matches.length === 0 && (
        <Text variant="caption" align="center">
          {t('common.list.noMatchesTitle')}
        </Text>
      )}
      {matches.length > MAX_RENDERED_OPTIONS && (
        <Text variant="caption" align="center">
          {t('common.list.searchForMore')}
        </Text>
      )}
    </>
  );
}
