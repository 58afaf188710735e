import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FieldFrame, Row, useScaledWidth} from '../../../../components/ui';
import {getOptionLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {colors} from '../../../../theme';
import type {ChoiceField} from '../../../../types';
import {listSelectedIds} from '../../questions';
import {CHARACTER_WIDTH} from './AnswerButton';
import {AnswerButtons} from './AnswerButtons';
import {ChoicePicker} from './ChoicePicker';
import type {InputProps} from './inputProps';

/** More options than this open in a sheet with a search box. */
const MAX_INLINE_OPTION_COUNT = 10;
/** The part of the window's width that two columns spend on margins and icons. */
const TWO_COLUMN_PADDING = 180;

const MODES = {
  choice: {
    groupRole: 'radiogroup',
    icon: 'circle',
    selectedIcon: 'circleCheck',
  },
  multipleChoice: {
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
  const {groupRole, ...icons} = MODES[field.type];
  const options = field.options.map(option => ({
    value: option.id,
    label: getOptionLabel(option, language),
  }));
  const scaledWidth = useScaledWidth();
  const hasTwoColumns = options.every(({label}) =>
    fitsHalfWidth(label, scaledWidth),
  );

  if (options.length > MAX_INLINE_OPTION_COUNT) {
    return (
      <ChoicePicker
        question={question}
        frame={frame}
        options={options}
        selectedIds={listSelectedIds(question.value)}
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
        <AnswerButtons
          question={question}
          options={options.map(option => ({
            ...option,
            ...icons,
            color: colors.accent,
            style: hasTwoColumns ? styles.halfWidth : styles.fullWidth,
          }))}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  halfWidth: {flexBasis: '45%'},
  fullWidth: {flexBasis: '100%'},
});
