import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Accordion, Column, SelectField} from '../../../components/ui';
import {joinLabels} from '../../../forms/labels';
import {spacing} from '../../../theme';
import type {ChecklistOptions, ChecklistTable} from '../../../types';

const COLUMN_ROLES = [
  {key: 'question', labelKey: 'field.title', language: 'en'},
  {key: 'questionEs', labelKey: 'field.title', language: 'es'},
  {key: 'section', labelKey: 'import.section', language: 'en'},
  {key: 'sectionEs', labelKey: 'import.section', language: 'es'},
  {key: 'help', labelKey: 'field.help', language: 'en'},
  {key: 'helpEs', labelKey: 'field.help', language: 'es'},
] as const;

interface Props {
  table: ChecklistTable;
  options: ChecklistOptions;
  onChange: (options: ChecklistOptions) => void;
}

/** Chooses the sheet, and the column that holds each text. */
export function TableOptions({
  table: {
    sheetNames,
    sheetIndex: foundSheetIndex,
    columnNames,
    columns: foundColumns,
  },
  options,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const columns = options.columns ?? foundColumns;
  const usedNames = columnNames.filter((_, index) =>
    Object.values(columns).includes(index),
  );
  const [isExpanded, setIsExpanded] = useState(usedNames.length === 0);
  const columnOptions = columnNames.map((name, index) => {
    const description = t('formBuilder.import.column', {number: index + 1});
    return name
      ? {value: index, label: name, description}
      : {value: index, label: description};
  });

  return (
    <>
      {sheetNames.length > 1 && (
        <SelectField
          label={t('formBuilder.import.sheet')}
          options={sheetNames.map((label, value) => ({value, label}))}
          value={options.sheetIndex ?? foundSheetIndex}
          onChange={sheetIndex =>
            onChange({...options, sheetIndex, columns: null})
          }
        />
      )}
      <Accordion
        icon="fileSpreadsheet"
        tone="green"
        title={t('formBuilder.import.columns')}
        subtitle={joinLabels(...usedNames)}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}>
        <Column gap="md" style={styles.columns}>
          {COLUMN_ROLES.map(({key, labelKey, language}) => (
            <SelectField
              key={key}
              label={t(`formBuilder.inLanguage.${language}`, {
                label: t(`formBuilder.${labelKey}`),
              })}
              options={[
                {value: null, label: t('formBuilder.import.noColumn')},
                ...columnOptions,
              ]}
              value={columns[key] ?? null}
              onChange={index =>
                onChange({...options, columns: {...columns, [key]: index}})
              }
            />
          ))}
        </Column>
      </Accordion>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {paddingTop: spacing.md},
});
