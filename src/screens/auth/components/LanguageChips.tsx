import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, Row} from '../../../components/ui';
import {LANGUAGE_OPTIONS, useLanguage} from '../../../i18n';
import {useSignedOutLanguageChange} from '../../../providers/LanguageProvider';

export function LanguageChips(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const changeLanguage = useSignedOutLanguageChange();
  return (
    <Row role="radiogroup" aria-label={t('settings.language')} justify="center">
      {LANGUAGE_OPTIONS.map(({value, label}) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === language}
          onPress={() => changeLanguage(value)}
        />
      ))}
    </Row>
  );
}
