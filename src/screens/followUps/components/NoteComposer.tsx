import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {NotePhotoStrip} from '../../../components/photos/NotePhotoStrip';
import {
  Column,
  DiscardGuard,
  IconButton,
  Row,
  TextField,
} from '../../../components/ui';
import {MAX_ANSWER_TEXT_LENGTH} from '../../../forms/content';
import {colors, sizes} from '../../../theme';
import type {NoteDraft} from '../useNoteDraft';

interface Props {
  followUpId: string;
  noteDraft: NoteDraft;
}

export function NoteComposer({followUpId, noteDraft}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {text, hasText, hasPhotos, setText, sendNote} = noteDraft;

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
