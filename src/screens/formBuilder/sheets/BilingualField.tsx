import type {ReactElement} from 'react';
import {TextField} from '../../../components/ui';
import {
  MAX_HELP_LENGTH,
  MAX_LABEL_LENGTH,
} from '../../../forms/definitionLimits';
import {LANGUAGE_OPTIONS} from '../../../i18n';
import type {Language} from '../../../types';
import {useOutlineWording} from '../editor/hooks';

interface Props {
  label: string;
  english: string | null | undefined;
  spanish: string | null | undefined;
  onChange: (english: string, spanish: string) => void;
  /** Focuses the input of the language that the editor shows. */
  autoFocus?: boolean;
  isLongText?: boolean;
  getPlaceholder?: (language: Language) => string;
}

export function BilingualField({
  label,
  english,
  spanish,
  onChange,
  autoFocus,
  isLongText,
  getPlaceholder,
}: Props): ReactElement {
  const {t, language: shownLanguage} = useOutlineWording();
  const texts = {en: english ?? '', es: spanish ?? ''};
  return (
    <>
      {LANGUAGE_OPTIONS.map(({value: language}) => (
        <TextField
          key={language}
          label={t(`formBuilder.inLanguage.${language}`, {label})}
          value={texts[language]}
          placeholder={getPlaceholder?.(language)}
          autoFocus={autoFocus && language === shownLanguage}
          multiline={isLongText}
          maxLength={isLongText ? MAX_HELP_LENGTH : MAX_LABEL_LENGTH}
          onChangeText={text =>
            language === 'en'
              ? onChange(text, texts.es)
              : onChange(texts.en, text)
          }
        />
      ))}
    </>
  );
}
