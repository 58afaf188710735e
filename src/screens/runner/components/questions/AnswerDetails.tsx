import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHasBlockedCapture} from '../../../../components/photos/useCaptures';
import {Icon, Row, Text} from '../../../../components/ui';
import {colors} from '../../../../theme';
import type {Question} from '../../questions';
import {useRunnerActions} from '../../RunnerContext';
import {NoteInput} from './NoteInput';
import {QuestionPhotos} from './QuestionPhotos';

interface Props {
  question: Question;
  /** Set where the card holds only this question. */
  isLabelHidden?: boolean;
}

/** An answer's note and photos. A bad answer also says where it goes. */
export function AnswerDetails({question, isLabelHidden}: Props): ReactElement {
  const {t} = useTranslation();
  const {field, isBad, asksForDetails, noteText, photos, focus} = question;
  const hasBlockedCapture = useHasBlockedCapture({
    draftId: useRunnerActions().draftId,
    fieldId: field.id,
    instanceId: question.instance?.id ?? null,
  });
  return (
    <>
      {(asksForDetails || focus?.target === 'note' || noteText !== '') && (
        <NoteInput question={question} isLabelHidden={isLabelHidden} />
      )}
      {field.type !== 'photos' &&
        (asksForDetails || photos.length > 0 || hasBlockedCapture) && (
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
