import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  const {t} = useTranslation();
  const {label, value, onChangeText} = props;
  return (
    <TextField
      role="searchbox"
      icon="search"
      placeholder={label}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="x"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
