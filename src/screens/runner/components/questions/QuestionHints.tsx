import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, Row, Text} from '../../../../components/ui';
import {getHelpText} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {tones} from '../../../../theme';
import type {FormField} from '../../../../types';

interface Props {
  field: FormField;
}

export function QuestionHints({field}: Props): ReactElement {
  const {t} = useTranslation();
  const helpText = getHelpText(field, useLanguage());
  return (
    <>
      {helpText !== '' && <Text variant="caption">{helpText}</Text>}
      {field.officeOnly && (
        <Row gap="xs">
          <Icon name="eyeOff" size={14} color={tones.violet.text} />
          <Text variant="label" color={tones.violet.text}>
            {t('runner.question.officeOnly')}
          </Text>
        </Row>
      )}
    </>
  );
}
