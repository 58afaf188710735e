import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {DarkScreen} from '../../components/photos/DarkScreen';
import {usePhotos} from '../../components/photos/usePhotos';
import type {RootScreenProps} from '../../navigation/routes';
import {EditorActions} from './components/EditorActions';
import {PhotoBrowser} from './components/PhotoBrowser';
import {useQuestions} from './useQuestions';

export function PhotoEditorScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoEditor'>): ReactElement {
  const {scope, photoId} = route.params;
  const photos = usePhotos(scope);
  const questions = useQuestions(scope);
  const isEmpty = photos?.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  if (!photos || isEmpty) {
    return <DarkScreen title="" />;
  }
  return (
    <PhotoBrowser
      photos={photos}
      initialPhotoId={photoId}
      getSubtitle={photo =>
        questions.find(question => question.photos.includes(photo))?.label
      }
      renderActions={photo => (
        <EditorActions scope={scope} photo={photo} questions={questions} />
      )}
    />
  );
}
