import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type {Photo} from '../../../types';
import {useFittedSize} from '../useFittedSize';
import {usePagerGestures} from '../usePagerGestures';
import {FullPhoto} from './FullPhoto';

interface Props {
  photos: Photo[];
  currentPhoto: Photo;
  receivedMediaIds?: string[];
  onIndexChange: (index: number) => void;
}

/** Mounts only the current photo and its two neighbors. */
export function PhotoPager({
  photos,
  currentPhoto,
  receivedMediaIds,
  onIndexChange,
}: Props): ReactElement {
  const index = photos.indexOf(currentPhoto);
  const {frameSize, photoSize, measureFrame} = useFittedSize(currentPhoto);
  const {gesture, trackStyle, zoomStyle} = usePagerGestures({
    index,
    pageCount: photos.length,
    pageSize: frameSize,
    photoSize,
    onIndexChange,
  });
  const firstIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={measureFrame} style={styles.pager}>
        <Animated.View style={[styles.layer, zoomStyle]}>
          <Animated.View style={[styles.layer, trackStyle]}>
            {photos.slice(firstIndex, index + 2).map((photo, offset) => (
              <View
                key={photo.id}
                aria-hidden={photo !== currentPhoto}
                style={[
                  styles.page,
                  {left: (firstIndex + offset) * frameSize.width},
                ]}>
                {(photo === currentPhoto || frameSize.width > 0) && (
                  <FullPhoto
                    photo={photo}
                    isReceived={receivedMediaIds?.includes(photo.id)}
                  />
                )}
              </View>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1, overflow: 'hidden'},
  layer: {flex: 1},
  page: {position: 'absolute', width: '100%', height: '100%'},
});
