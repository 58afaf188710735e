import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../../components/ui';
import {getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {colors} from '../../../../theme';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import type {Question} from '../../questions';

interface Props {
  question: Question;
}

/** Adds a note or photos to an answer. */
export function DetailButtons({question}: Props): ReactElement {
  const {t} = useTranslation();
  const {openNote, openCamera} = useQuestionActions();
  const label = getLabel(question.field, useLanguage());
  return (
    <>
      {question.noteText === '' && (
        <IconButton
          variant="plain"
          icon="messageSquarePlus"
          color={colors.textSecondary}
          label={t('runner.question.addNote', {label})}
          onPress={() => openNote(question)}
        />
      )}
      {question.field.type !== 'photos' && (
        <IconButton
          variant="plain"
          icon="camera"
          color={colors.textSecondary}
          label={t('runner.question.addPhoto', {label})}
          onPress={() => openCamera(question)}
        />
      )}
    </>
  );
}
