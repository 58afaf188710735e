import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Column,
  FieldFrame,
  IconButton,
  Row,
  showToast,
  TextField,
} from '../../../components/ui';
import {
  MAX_LABEL_LENGTH,
  MAX_OPTION_COUNT,
} from '../../../forms/definitionLimits';
import {insertElement} from '../../../forms/editing/edits';
import {
  createOption,
  isBlankOption,
  setOptionText,
} from '../../../forms/editing/options';
import {LANGUAGE_OPTIONS} from '../../../i18n';
import {colors, radii, sizes, spacing} from '../../../theme';
import type {ChoiceOption} from '../../../types';
import {getPageStart, PageChips} from '../components/PageChips';
import {useOutlineWording} from '../editor/hooks';

const PAGE_SIZE = 20;

interface Props {
  options: ChoiceOption[];
  onChange: (options: ChoiceOption[]) => void;
}

export function OptionsEditor({options, onChange}: Props): ReactElement {
  const {t, language: shownLanguage} = useOutlineWording();
  const [shownIndex, setShownIndex] = useState(0);
  const startIndex = getPageStart(shownIndex, options.length, PAGE_SIZE);

  function changeWithinLimits(newOptions: ChoiceOption[]): void {
    const code =
      (newOptions.length > Math.max(MAX_OPTION_COUNT, options.length) &&
        'tooManyOptions') ||
      (newOptions.some(
        ({en, es}) => Math.max(en.length, es.length) > MAX_LABEL_LENGTH,
      ) &&
        'optionTooLong');
    if (code) {
      showToast({message: t(`formBuilder.errors.${code}`), tone: 'error'});
    } else {
      onChange(newOptions);
    }
  }

  function addOption(): void {
    setShownIndex(options.length);
    changeWithinLimits([...options, createOption()]);
  }

  function renderOption(option: ChoiceOption, pageIndex: number): ReactElement {
    const index = startIndex + pageIndex;
    const number = index + 1;
    const label = t('formBuilder.options.option', {number});
    return (
      <Row key={option.id} gap="xs" style={styles.option}>
        <Column gap="xs" isFlexible>
          {LANGUAGE_OPTIONS.map(({value: language, label: languageName}) => (
            <TextField
              key={language}
              label={t(`formBuilder.inLanguage.${language}`, {label})}
              isLabelHidden
              placeholder={languageName}
              suffix={language.toUpperCase()}
              value={option[language]}
              autoFocus={isBlankOption(option) && language === shownLanguage}
              // A single-line input would join the lines of a pasted list.
              multiline
              numberOfLines={1}
              style={styles.input}
              onChangeText={text =>
                changeWithinLimits(
                  setOptionText(options, index, language, text),
                )
              }
            />
          ))}
        </Column>
        <Column gap="sm">
          <IconButton
            variant="plain"
            icon="arrowUp"
            label={t('formBuilder.options.moveUp', {number})}
            isDisabled={index === 0}
            onPress={() => onChange(insertElement(options, option, index - 1))}
          />
          <IconButton
            variant="plain"
            icon="x"
            label={t('formBuilder.options.delete', {number})}
            onPress={() => onChange(options.filter(other => other !== option))}
          />
        </Column>
      </Row>
    );
  }

  return (
    <FieldFrame
      label={t('formBuilder.options.title')}
      hint={t('formBuilder.options.pasteHint')}>
      <PageChips
        itemCount={options.length}
        pageSize={PAGE_SIZE}
        startIndex={startIndex}
        onChange={setShownIndex}
      />
      {options.slice(startIndex, startIndex + PAGE_SIZE).map(renderOption)}
      <Button
        variant="dashed"
        icon="plus"
        label={t('formBuilder.options.add')}
        onPress={addOption}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    padding: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  input: {minHeight: sizes.touch},
});
