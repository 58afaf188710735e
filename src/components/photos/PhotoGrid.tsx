import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Photo} from '../../types';
import {Touchable} from '../ui';
import {OverflowTile} from './OverflowTile';
import {PhotoThumbnail} from './PhotoThumbnail';
import {TileGrid} from './TileGrid';

const ROWS_PER_PAGE = 10;

interface Props {
  photos: Photo[];
  receivedMediaIds: string[];
  /** The viewer's title. */
  title?: string;
  columnCount?: number;
  /** False inside a card that is itself pressable. */
  isInteractive?: boolean;
}

interface TilesProps extends Props {
  columnCount: number;
  maxTileCount: number;
  /** Without it, the overflow tile opens the viewer. */
  onShowMore?: () => void;
}

function PhotoTiles({
  photos,
  receivedMediaIds,
  title,
  columnCount,
  isInteractive = true,
  maxTileCount,
  onShowMore,
}: TilesProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const shownCount =
    photos.length > maxTileCount ? maxTileCount - 1 : photos.length;
  const firstHiddenPhoto = photos[shownCount];

  function openViewer(photoId: string): void {
    navigation.navigate('PhotoViewer', {
      photos,
      receivedMediaIds,
      title,
      photoId,
    });
  }

  function renderPhoto(photo: Photo, index: number): ReactElement {
    const thumbnail = (
      <PhotoThumbnail
        key={index}
        photo={photo}
        isReceived={receivedMediaIds.includes(photo.id)}
      />
    );
    return isInteractive ? (
      <Touchable
        key={index}
        aria-label={t('photos.photoOf', {
          number: index + 1,
          total: photos.length,
        })}
        onPress={() => openViewer(photo.id)}>
        {thumbnail}
      </Touchable>
    ) : (
      thumbnail
    );
  }

  return (
    photos.length > 0 && (
      <TileGrid columnCount={columnCount}>
        {photos.slice(0, shownCount).map(renderPhoto)}
        {firstHiddenPhoto && (
          <OverflowTile
            count={photos.length - shownCount}
            onPress={
              isInteractive
                ? (onShowMore ?? (() => openViewer(firstHiddenPhoto.id)))
                : undefined
            }
          />
        )}
      </TileGrid>
    )
  );
}

/** One row of a record's photos, ending in a count of the rest. */
export function PhotoStrip({columnCount = 5, ...props}: Props): ReactElement {
  return (
    <PhotoTiles
      {...props}
      columnCount={columnCount}
      maxTileCount={columnCount}
    />
  );
}

/** All of a record's photos, a page of rows at a time. */
export function PhotoGrid({columnCount = 3, ...props}: Props): ReactElement {
  const [pageCount, setPageCount] = useState(1);
  return (
    <PhotoTiles
      {...props}
      columnCount={columnCount}
      maxTileCount={pageCount * ROWS_PER_PAGE * columnCount}
      onShowMore={() => setPageCount(pageCount + 1)}
    />
  );
}
