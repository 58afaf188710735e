import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {tones} from '../../theme';
import type {Photo} from '../../types';
import {Icon} from '../ui';
import {MarkupOverlay} from './MarkupOverlay';
import {PhotoTile} from './PhotoTile';
import {useMediaUri} from './useMediaUri';

interface Props {
  photo: Photo;
  /** False while the server still waits for the file. */
  isReceived?: boolean;
  size?: number;
}

export const PhotoThumbnail = memo(function PhotoThumbnailContent({
  photo,
  isReceived = true,
  size,
}: Props) {
  const {t} = useTranslation();
  const {uri, status} = useMediaUri(photo.id, 'thumbnail', isReceived);
  if (status === 'unavailable') {
    return (
      <PhotoTile
        accessible
        role="img"
        aria-label={t(isReceived ? 'photos.needsSignal' : 'photos.onTheWay')}
        size={size}>
        <Icon
          name={isReceived ? 'cloudOff' : 'cloudUpload'}
          color={tones.gray.text}
        />
      </PhotoTile>
    );
  }
  return (
    <PhotoTile size={size}>
      {uri && (
        <Image
          source={{uri}}
          aria-label={photo.caption || t('photos.photo')}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && photo.markup.length > 0 && (
        <MarkupOverlay
          shapes={photo.markup}
          width={photo.width}
          height={photo.height}
          resizeMode="cover"
        />
      )}
    </PhotoTile>
  );
});
