import {useEffect} from 'react';
import type {ViewStyle} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {ComposedGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {ImageSize} from '../../services/images';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;
/** A swipe turns the page if it would pass a quarter of it within this time. */
const SWIPE_PROJECTION_SECONDS = 0.15;

interface Options {
  index: number;
  pageCount: number;
  pageSize: ImageSize;
  /** The current photo's size on the page, before zoom. */
  photoSize: ImageSize;
  onIndexChange: (index: number) => void;
}

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface PagerGestures {
  gesture: ComposedGesture;
  trackStyle: AnimatedViewStyle;
  zoomStyle: AnimatedViewStyle;
}

/** One finger turns the page, or moves a zoomed photo; a pinch or a double tap zooms. */
export function usePagerGestures({
  index,
  pageCount,
  pageSize,
  photoSize,
  onIndexChange,
}: Options): PagerGestures {
  /** In pages; fractional during a swipe. */
  const position = useSharedValue(index);
  const zoom = useSharedValue({scale: 1, x: 0, y: 0});

  useEffect(() => {
    position.set(withTiming(index));
    zoom.set({scale: 1, x: 0, y: 0});
  }, [index, pageCount, position, zoom]);

  function clampZoom(
    scale: number,
    x: number,
    y: number,
  ): {scale: number; x: number; y: number} {
    'worklet';
    const maxX = Math.max(0, (photoSize.width * scale - pageSize.width) / 2);
    const maxY = Math.max(0, (photoSize.height * scale - pageSize.height) / 2);
    return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
  }

  /** Returns the zoom at `scale` that keeps the point under the fingers still. */
  function computeFocalZoom(
    scale: number,
    focalX: number,
    focalY: number,
  ): ReturnType<typeof clampZoom> {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    const x = focalX - pageSize.width / 2;
    const y = focalY - pageSize.height / 2;
    return clampZoom(
      scale,
      x + (current.x - x) * ratio,
      y + (current.y - y) * ratio,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      zoom.set(
        computeFocalZoom(
          clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE),
          focalX,
          focalY,
        ),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      zoom.set(
        withTiming(
          computeFocalZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y),
        ),
      );
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY, translationX}) => {
      const {scale, x, y} = zoom.get();
      if (scale > 1) {
        zoom.set(clampZoom(scale, x + changeX, y + changeY));
      } else {
        position.set(index - translationX / pageSize.width);
      }
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      const isSwipe =
        !canceled &&
        zoom.get().scale === 1 &&
        Math.abs(distance) > pageSize.width / 4;
      const nextIndex = isSwipe
        ? clamp(index - Math.sign(distance), 0, pageCount - 1)
        : index;
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    trackStyle: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{translateX: -position.get() * pageSize.width}],
    })),
    zoomStyle: useAnimatedStyle<ViewStyle>(() => {
      const {scale, x, y} = zoom.get();
      return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    }),
  };
}
