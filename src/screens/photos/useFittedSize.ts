import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {ImageSize} from '../../services/images';

interface FittedSize {
  frameSize: ImageSize;
  /** The largest size of the photo that fits the frame. */
  photoSize: ImageSize;
  /** The frame's `onLayout`. */
  measureFrame(event: LayoutChangeEvent): void;
}

export function useFittedSize(photo: ImageSize): FittedSize {
  const [frameSize, setFrameSize] = useState({width: 0, height: 0});
  const scale = Math.min(
    frameSize.width / photo.width,
    frameSize.height / photo.height,
  );
  return {
    frameSize,
    photoSize: {width: photo.width * scale, height: photo.height * scale},
    measureFrame: ({nativeEvent: {layout}}) =>
      setFrameSize({width: layout.width, height: layout.height}),
  };
}
