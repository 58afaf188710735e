import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {MarkupOverlay} from '../../../components/photos/MarkupOverlay';
import {useMediaUri} from '../../../components/photos/useMediaUri';
import {Pill} from '../../../components/ui';
import {spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';
import type {Photo} from '../../../types';

interface Props {
  photo: Photo;
  /** Only selects the message: the file may have arrived since the viewer opened. */
  isReceived?: boolean;
}

/** Fits a photo and its markup in the parent, showing the thumbnail until the file loads. */
export function FullPhoto({photo, isReceived = true}: Props): ReactElement {
  const {t} = useTranslation();
  const thumbnail = useMediaUri(photo.id, 'thumbnail', false);
  const {uri, status} = useMediaUri(photo.id, 'photo');
  const offlineMessage = t(
    thumbnail.uri ? 'photos.fullSizeNeedsSignal' : 'photos.needsSignal',
  );
  return (
    <View style={styles.frame}>
      {thumbnail.uri && (
        <Image
          aria-hidden
          source={{uri: thumbnail.uri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && (
        <Image
          accessible
          aria-label={photo.caption || t('photos.photo')}
          source={{uri}}
          resizeMode="contain"
          // Android would otherwise decode at the view's size, and blur when zoomed.
          resizeMethod="scale"
          style={StyleSheet.absoluteFill}
        />
      )}
      {(uri ?? thumbnail.uri) && (
        <MarkupOverlay
          shapes={photo.markup}
          width={photo.width}
          height={photo.height}
          resizeMode="contain"
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={mediaColors.text}
        />
      )}
      {status === 'unavailable' && (
        <View style={styles.notice}>
          <Pill
            tone="amber"
            icon={isReceived ? 'cloudOff' : 'cloudUpload'}
            label={isReceived ? offlineMessage : t('photos.onTheWay')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  notice: {padding: spacing.lg},
});
