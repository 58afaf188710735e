import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, DoneButton, TextField} from '../../../components/ui';

interface Props {
  isVisible: boolean;
  title: string;
  text: string;
  maxLength: number;
  isMultiline?: boolean;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

/** One text field. Every way of closing the sheet keeps the text. */
export function TextSheet({
  text,
  maxLength,
  isMultiline,
  onChangeText,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={<DoneButton onPress={sheetProps.onClose} />}>
      <TextField
        label={t('photos.markup.kinds.text')}
        isLabelHidden
        autoFocus
        multiline={isMultiline}
        maxLength={maxLength}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
