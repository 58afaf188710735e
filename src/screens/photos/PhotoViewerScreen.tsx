import type {ReactElement} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {PhotoBrowser} from './components/PhotoBrowser';

export function PhotoViewerScreen({
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const {photos, receivedMediaIds, photoId, title} = route.params;
  return (
    <PhotoBrowser
      photos={photos}
      initialPhotoId={photoId}
      receivedMediaIds={receivedMediaIds}
      getSubtitle={() => title}
    />
  );
}
