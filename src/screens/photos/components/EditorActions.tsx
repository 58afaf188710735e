import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row, useDisclosure, useErrorToast} from '../../../components/ui';
import type {PhotoScope} from '../../../database/media/tables';
import {editPhoto} from '../../../database/media/writes';
import {useSession} from '../../../session/hooks';
import {spacing} from '../../../theme';
import type {Photo} from '../../../types';
import {MAX_SHORT_TEXT_LENGTH} from '../../../validation/rules';
import {usePhotoActions} from '../usePhotoActions';
import type {Question} from '../useQuestions';
import {MoveSheet} from './MoveSheet';
import {TextSheet} from './TextSheet';
import {ToolButton} from './ToolButton';

interface Props {
  scope: PhotoScope;
  photo: Photo;
  questions: Question[];
}

export function EditorActions({scope, photo, questions}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showError = useErrorToast();
  const {deleteWithUndo, moveWithUndo} = usePhotoActions(scope);
  const captionSheet = useDisclosure();
  const moveSheet = useDisclosure();
  const [captionText, setCaptionText] = useState('');

  function openCaptionSheet(): void {
    setCaptionText(photo.caption);
    captionSheet.open();
  }

  function saveCaption(text: string): void {
    setCaptionText(text);
    editPhoto(session, scope, photo.id, {caption: text.trim()}).catch(
      showError,
    );
  }

  return (
    <>
      <Row gap="sm" align="stretch" style={styles.actions}>
        <ToolButton
          icon="messageSquarePlus"
          label={t('photos.caption')}
          onPress={openCaptionSheet}
        />
        <ToolButton
          icon="pencil"
          label={t('photos.markup.title')}
          onPress={() =>
            navigation.navigate('PhotoMarkup', {scope, photoId: photo.id})
          }
        />
        {questions.length > 1 && (
          <ToolButton
            icon="folderInput"
            label={t('photos.move')}
            onPress={moveSheet.open}
          />
        )}
        <ToolButton
          icon="trash"
          label={t('common.delete')}
          onPress={() => deleteWithUndo([photo.id])}
        />
      </Row>
      <TextSheet
        isVisible={captionSheet.isVisible}
        title={t('photos.caption')}
        text={captionText}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        isMultiline
        onChangeText={saveCaption}
        onClose={captionSheet.close}
      />
      <MoveSheet
        isVisible={moveSheet.isVisible}
        questions={questions}
        currentKey={questions.find(({photos}) => photos.includes(photo))?.value}
        onMove={answerKey => moveWithUndo([photo.id], answerKey)}
        onClose={moveSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
});
