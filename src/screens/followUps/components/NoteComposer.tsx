import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {NotePhotoStrip} from '../../../components/photos/NotePhotoStrip';
import {
  Column,
  DiscardGuard,
  IconButton,
  Row,
  TextField,
} from '../../../components/ui';
import {addFollowUpNote} from '../../../database/followUps/writes';
import {
  fetchNotePhotos,
  observeNotePhotos,
} from '../../../database/media/queries';
import {MAX_ANSWER_TEXT_LENGTH} from '../../../forms/content';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {useSession} from '../../../session/hooks';
import {colors, sizes} from '../../../theme';

interface Props {
  followUpId: string;
  /** Runs just before the note joins the thread. */
  onSend: () => void;
}

export function NoteComposer({followUpId, onSend}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const hasPhotos = Boolean(
    useLiveQuery(observeNotePhotos, followUpId)?.length,
  );

  const sendNote = useExclusiveAction(async () => {
    Keyboard.dismiss();
    await session.media.flushCaptures(followUpId);
    const photos = await fetchNotePhotos(session.database, followUpId);
    // A second tap can come before the query reports that the photos have left.
    if (hasText || photos.length > 0) {
      onSend();
      await addFollowUpNote(session, followUpId, {text: text.trim(), photos});
      setText('');
    }
  });

  return (
    <Column gap="md" isFlexible>
      <NotePhotoStrip followUpId={followUpId} />
      <Row align="flex-end">
        <Column isFlexible>
          <TextField
            label={t('followUps.thread.write')}
            isLabelHidden
            placeholder={t('followUps.thread.write')}
            multiline
            maxLength={MAX_ANSWER_TEXT_LENGTH}
            value={text}
            onChangeText={setText}
            style={[styles.input, !text && styles.emptyInput]}
            right={
              <IconButton
                variant="plain"
                icon="camera"
                color={colors.textSecondary}
                label={t('followUps.thread.addPhotos')}
                onPress={() => navigation.navigate('Camera', {followUpId})}
              />
            }
          />
        </Column>
        <IconButton
          variant="primary"
          icon="send"
          label={t('followUps.thread.send')}
          isDisabled={!hasText && !hasPhotos}
          onPress={sendNote}
        />
      </Row>
      <DiscardGuard hasUnsavedChanges={hasText} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: sizes.touch, maxHeight: 120},
  emptyInput: {maxHeight: sizes.touch},
});
