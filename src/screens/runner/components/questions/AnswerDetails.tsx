import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, Row, Text, TextField} from '../../../../components/ui';
import {MAX_ANSWER_TEXT_LENGTH} from '../../../../forms/content';
import {getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {colors} from '../../../../theme';
import {changeNote} from '../../draftChanges';
import type {Question} from '../../questions';
import {useRunnerActions} from '../../RunnerContext';
import {QuestionPhotos} from './QuestionPhotos';

interface Props {
  question: Question;
  /** Set where the card holds only this question. */
  isLabelHidden?: boolean;
}

/** An answer's note and photos. A bad answer opens both. */
export function AnswerDetails({question, isLabelHidden}: Props): ReactElement {
  const {t} = useTranslation();
  const {saveChange, setFocus} = useRunnerActions();
  const {key, field, isBad, noteText, photos, focus} = question;
  const label = getLabel(field, useLanguage());
  const isNoteFocused = focus?.target === 'note';
  return (
    <>
      {(isBad || isNoteFocused || noteText !== '') && (
        <TextField
          multiline
          scrollEnabled={false}
          autoFocus={isNoteFocused}
          label={t('runner.question.noteLabel', {label})}
          isLabelHidden={isLabelHidden}
          placeholder={t(
            `runner.question.${isBad ? 'badNotePlaceholder' : 'notePlaceholder'}`,
          )}
          maxLength={MAX_ANSWER_TEXT_LENGTH}
          value={noteText}
          onChangeText={text => saveChange(changeNote(key, text))}
          onFocus={() => setFocus({key, target: 'note'})}
        />
      )}
      {field.type !== 'photos' && (isBad || photos.length > 0) && (
        <QuestionPhotos question={question} />
      )}
      {isBad && (
        <Row gap="xs">
          <Icon name="flag" size={15} color={colors.danger} />
          <Text variant="caption" color={colors.danger}>
            {t('runner.question.followUp')}
          </Text>
        </Row>
      )}
    </>
  );
}
