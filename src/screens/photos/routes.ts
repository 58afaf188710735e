import type {PhotoScope} from '../../database/media/tables';
import type {Photo} from '../../types';

export type PhotoRoutes = {
  /** The read-only photos of a submitted visit or note. */
  PhotoViewer: {
    photos: Photo[];
    receivedMediaIds: string[];
    photoId: string;
    title?: string;
  };
  PhotoEditor: {scope: PhotoScope; photoId: string};
  PhotoMarkup: {scope: PhotoScope; photoId: string};
  DraftPhotos: {draftId: string};
  Storage: undefined;
};
