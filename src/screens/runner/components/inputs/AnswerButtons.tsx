import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {type IconName, toggleValue} from '../../../../components/ui';
import {isBadValue} from '../../../../forms/rules';
import {colors} from '../../../../theme';
import {useOptimisticInput} from '../../hooks/useOptimisticInput';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import {listSelectedIds, type Question} from '../../questions';
import {AnswerButton} from './AnswerButton';

interface AnswerOption {
  value: string;
  label: string;
  /** The fill while selected, unless the answer is a bad result. */
  color: string;
  icon?: IconName;
  /** Defaults to `icon`. */
  selectedIcon?: IconName;
  style: StyleProp<ViewStyle>;
}

interface Props {
  question: Question;
  options: AnswerOption[];
}

/** The buttons of a question's options. A tap on a selected one clears it. */
export function AnswerButtons({question, options}: Props): ReactElement {
  const {selectValue} = useQuestionActions();
  const [answer, changeAnswer] = useOptimisticInput(question.value, value =>
    selectValue(question, value),
  );
  const selectedIds = listSelectedIds(answer);
  const isMultiple = question.field.type === 'multipleChoice';

  function toggleOption(value: string): void {
    if (isMultiple) {
      changeAnswer(toggleValue(selectedIds, value));
    } else {
      changeAnswer(answer === value ? null : value);
    }
  }

  return (
    <>
      {options.map(
        ({value, label, color, icon, selectedIcon = icon, style}) => (
          <AnswerButton
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={label}
            icon={selectedIds.includes(value) ? selectedIcon : icon}
            color={isBadValue(question.field, value) ? colors.fail : color}
            isSelected={selectedIds.includes(value)}
            onPress={() => toggleOption(value)}
            style={style}
          />
        ),
      )}
    </>
  );
}
