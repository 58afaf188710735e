import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {FieldFrame, type IconName, Row} from '../../../../components/ui';
import {isBadValue} from '../../../../forms/rules';
import {colors, spacing, tones} from '../../../../theme';
import type {BinaryField} from '../../../../types';
import {useOptimisticInput} from '../../hooks/useOptimisticInput';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import {AnswerButton, CHARACTER_WIDTH} from './AnswerButton';
import type {InputProps} from './inputProps';

/** Keeps short answers equally wide. */
const MIN_OPTION_WIDTH = 92;
const ICON_AND_PADDING_WIDTH = 32;

interface BinaryOption {
  value: 'pass' | 'fail' | 'yes' | 'no' | 'na';
  color: string;
  icon?: IconName;
}

const OPTIONS: Record<BinaryField['type'], BinaryOption[]> = {
  passFail: [
    {value: 'pass', color: colors.pass, icon: 'check'},
    {value: 'fail', color: colors.fail, icon: 'x'},
  ],
  yesNo: [
    {value: 'yes', color: colors.accent},
    {value: 'no', color: colors.accent},
  ],
};
const NOT_APPLICABLE: BinaryOption = {value: 'na', color: tones.gray.text};

interface Props extends InputProps {
  field: BinaryField;
}

/** Pass or fail, yes or no. A tap on the chosen answer clears it. */
export function BinaryInput({question, frame, field}: Props): ReactElement {
  const {t} = useTranslation();
  const {selectValue} = useQuestionActions();
  const [selectedValue, changeSelection] = useOptimisticInput(
    question.value,
    value => selectValue(question, value),
  );
  const {fontScale} = useWindowDimensions();
  const options =
    field.allowNotApplicable || selectedValue === NOT_APPLICABLE.value
      ? [...OPTIONS[field.type], NOT_APPLICABLE]
      : OPTIONS[field.type];

  function estimateWidth(label: string): number {
    const textWidth = label.length * CHARACTER_WIDTH * fontScale;
    return Math.max(MIN_OPTION_WIDTH, textWidth + ICON_AND_PADDING_WIDTH);
  }

  return (
    <FieldFrame {...frame}>
      <Row
        role="radiogroup"
        aria-label={frame.label}
        align="stretch"
        isWrapping>
        {options.map(({value, color, icon}) => (
          <AnswerButton
            key={value}
            role="radio"
            label={t(`runner.question.${value}`)}
            icon={icon}
            color={isBadValue(field, value) ? colors.fail : color}
            isSelected={selectedValue === value}
            onPress={() =>
              changeSelection(selectedValue === value ? null : value)
            }
            style={[
              styles.option,
              value === NOT_APPLICABLE.value
                ? styles.notApplicable
                : {flexBasis: estimateWidth(t(`runner.question.${value}`))},
            ]}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 3,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  notApplicable: {flexGrow: 1},
});
