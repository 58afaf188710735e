import type {ReactElement} from 'react';
import {
  MultiSelectSheet,
  type Option,
  PickerField,
  SelectSheet,
  useDisclosure,
} from '../../../../components/ui';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {useLanguage} from '../../../../i18n';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import type {InputProps} from './inputProps';

interface Props extends InputProps {
  options: Option<string>[];
  selectedIds: string[];
}

/** Picks from a long list of options in a sheet. */
export function ChoicePicker({
  question,
  frame,
  options,
  selectedIds,
}: Props): ReactElement {
  const language = useLanguage();
  const {selectValue} = useQuestionActions();
  const {isVisible, open, close} = useDisclosure();
  const sheetProps = {isVisible, onClose: close, title: frame.label, options};
  return (
    <>
      <PickerField
        {...frame}
        text={formatAnswer(question, language)}
        onPress={open}
        onClear={() => selectValue(question, null)}
      />
      {question.field.type === 'choice' ? (
        <SelectSheet
          {...sheetProps}
          value={selectedIds[0]}
          onSelect={id => selectValue(question, id)}
        />
      ) : (
        <MultiSelectSheet
          {...sheetProps}
          values={selectedIds}
          onChange={ids => selectValue(question, ids)}
        />
      )}
    </>
  );
}
