import {useState} from 'react';
import {Keyboard} from 'react-native';
import {addFollowUpNote} from '../../database/followUps/writes';
import {fetchNotePhotos, observeNotePhotos} from '../../database/media/queries';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../session/hooks';

export interface NoteDraft {
  text: string;
  hasText: boolean;
  hasPhotos: boolean;
  setText: (text: string) => void;
  /** Does nothing when there is neither text nor a photo. */
  sendNote: () => void;
}

/** The note being written on a follow-up. `onSend` runs just before it joins the thread. */
export function useNoteDraft(
  followUpId: string,
  onSend: () => void,
): NoteDraft {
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

  return {text, hasText, hasPhotos, setText, sendNote};
}
