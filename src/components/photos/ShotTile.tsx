import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {PhotoScope} from '../../database/media/tables';
import {Touchable} from '../ui';
import {CaptureTile} from './CaptureTile';
import {isCapture} from './photoScope';
import type {Shot} from './photoScope';
import {PhotoThumbnail} from './PhotoThumbnail';

interface Props {
  shot: Shot;
  /** The shot's position in `scope`, from 1. */
  number: number;
  scope: PhotoScope;
  size?: number;
}

/** The thumbnail of an unsent photo, which opens the editor. */
export const ShotTile = memo(function ShotTileContent({
  shot,
  number,
  scope,
  size,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (isCapture(shot)) {
    return <CaptureTile capture={shot} size={size} />;
  }
  return (
    <Touchable
      aria-label={t('photos.photoNumber', {number})}
      onPress={() =>
        navigation.navigate('PhotoEditor', {scope, photoId: shot.id})
      }>
      <PhotoThumbnail photo={shot} size={size} />
    </Touchable>
  );
});
