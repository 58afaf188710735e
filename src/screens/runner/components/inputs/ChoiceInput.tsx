import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  FieldFrame,
  Row,
  toggleValue,
  useScaledWidth,
} from '../../../../components/ui';
import {getOptionLabel} from '../../../../forms/labels';
import {isBadValue} from '../../../../forms/rules';
import {useLanguage} from '../../../../i18n';
import {colors} from '../../../../theme';
import type {ChoiceField} from '../../../../types';
import {useOptimisticInput} from '../../hooks/useOptimisticInput';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import {AnswerButton, CHARACTER_WIDTH} from './AnswerButton';
import {ChoicePicker} from './ChoicePicker';
import type {InputProps} from './inputProps';

/** More options than this open in a sheet with a search box. */
const MAX_INLINE_OPTION_COUNT = 10;
/** The part of the window's width that two columns spend on margins and icons. */
const TWO_COLUMN_PADDING = 180;

const MODES = {
  choice: {
    role: 'radio',
    groupRole: 'radiogroup',
    icon: 'circle',
    selectedIcon: 'circleCheck',
  },
  multipleChoice: {
    role: 'checkbox',
    groupRole: undefined,
    icon: 'square',
    selectedIcon: 'squareCheck',
  },
} as const;

interface Props extends InputProps {
  field: ChoiceField;
}

/** Whether `label` fits half of the card in about two lines, without a broken word. */
function fitsHalfWidth(label: string, scaledWidth: number): boolean {
  const lineLength = (scaledWidth - TWO_COLUMN_PADDING) / 2 / CHARACTER_WIDTH;
  return (
    label.length <= 2 * lineLength &&
    label.split(' ').every(word => word.length <= lineLength)
  );
}

export function ChoiceInput({question, frame, field}: Props): ReactElement {
  const language = useLanguage();
  const {selectValue} = useQuestionActions();
  const {role, groupRole, icon, selectedIcon} = MODES[field.type];
  const [selectedValue, changeSelection] = useOptimisticInput(
    question.value,
    value => selectValue(question, value),
  );
  const selectedIds = [selectedValue ?? []].flat().map(String);
  const options = field.options.map(option => ({
    value: option.id,
    label: getOptionLabel(option, language),
  }));
  const scaledWidth = useScaledWidth();
  const hasTwoColumns = options.every(({label}) =>
    fitsHalfWidth(label, scaledWidth),
  );

  function toggleOption(optionId: string): void {
    if (field.type === 'choice') {
      changeSelection(selectedIds.includes(optionId) ? null : optionId);
    } else {
      changeSelection(toggleValue(selectedIds, optionId));
    }
  }

  if (options.length > MAX_INLINE_OPTION_COUNT) {
    return (
      <ChoicePicker
        question={question}
        frame={frame}
        options={options}
        selectedIds={selectedIds}
      />
    );
  }
  return (
    <FieldFrame {...frame}>
      <Row
        role={groupRole}
        aria-label={groupRole && frame.label}
        align="stretch"
        isWrapping>
        {options.map(({value, label}) => (
          <AnswerButton
            key={value}
            role={role}
            label={label}
            icon={selectedIds.includes(value) ? selectedIcon : icon}
            color={isBadValue(field, value) ? colors.fail : colors.accent}
            isSelected={selectedIds.includes(value)}
            onPress={() => toggleOption(value)}
            style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  halfWidth: {flexBasis: '45%'},
  fullWidth: {flexBasis: '100%'},
});
