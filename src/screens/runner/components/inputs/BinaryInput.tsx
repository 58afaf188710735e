import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {FieldFrame, type IconName, Row} from '../../../../components/ui';
import {colors, spacing, tones} from '../../../../theme';
import type {BinaryField} from '../../../../types';
import {CHARACTER_WIDTH} from './AnswerButton';
import {AnswerButtons} from './AnswerButtons';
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

/** Pass or fail, yes or no. */
export function BinaryInput({question, frame, field}: Props): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const options =
    field.allowNotApplicable || question.value === NOT_APPLICABLE.value
      ? [...OPTIONS[field.type], NOT_APPLICABLE]
      : OPTIONS[field.type];

  function estimateWidth(label: string): number {
    const textWidth = label.length * CHARACTER_WIDTH * fontScale;
    return Math.max(MIN_OPTION_WIDTH, textWidth + ICON_AND_PADDING_WIDTH);
  }

  const buttons = options.map(option => {
    const label = t(`runner.question.${option.value}`);
    const width =
      option === NOT_APPLICABLE
        ? styles.notApplicable
        : {flexBasis: estimateWidth(label)};
    return {...option, label, style: [styles.option, width]};
  });

  return (
    <FieldFrame {...frame}>
      <Row
        role="radiogroup"
        aria-label={frame.label}
        align="stretch"
        isWrapping>
        <AnswerButtons question={question} options={buttons} />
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
