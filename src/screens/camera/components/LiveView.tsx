import {memo, useEffect, useState} from 'react';
import type {RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';
import {Icon} from '../../../components/ui';
import {useServices} from '../../../services';
import type {
  CameraCapabilities,
  ViewfinderHandle,
  ViewfinderProps,
} from '../../../services/camera';
import {colors, radii, spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';
import {OverlayButton} from './OverlayButton';
import {ZoomPresets} from './ZoomPresets';

const FOCUS_FRAME_SIZE = 72;
const FOCUS_FRAME_DURATION_MS = 1200;

interface Props extends Pick<
  ViewfinderProps,
  'isActive' | 'onStatusChange' | 'onRotationChange'
> {
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  /** Null until the camera is ready. */
  capabilities: CameraCapabilities | null;
}

/** The live picture with zoom, torch and tap to focus. */
export const LiveView = memo(function LiveViewContent({
  viewfinderRef,
  capabilities,
  ...viewfinderProps
}: Props) {
  const {t} = useTranslation();
  const {Viewfinder} = useServices().camera;
  const [zoom, setZoom] = useState(1);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [focusPosition, setFocusPosition] = useState<{
    left: number;
    top: number;
  }>();

  useEffect(() => {
    if (focusPosition) {
      const timer = setTimeout(
        () => setFocusPosition(undefined),
        FOCUS_FRAME_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [focusPosition]);

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate({scaleChange}) {
      if (capabilities) {
        setZoom(current =>
          clamp(
            current * scaleChange,
            capabilities.minZoom,
            capabilities.maxZoom,
          ),
        );
      }
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate({x, y}) {
      viewfinderRef.current?.focusAt({x, y});
      setFocusPosition({left: x, top: y});
    },
  });
  const gesture = useCompetingGestures(pinch, tap);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Viewfinder
            {...viewfinderProps}
            ref={viewfinderRef}
            zoom={zoom}
            isTorchOn={isTorchOn}
          />
        </View>
      </GestureDetector>
      {focusPosition && <View style={[styles.focusFrame, focusPosition]} />}
      {capabilities && (
        <View style={styles.zoom}>
          <ZoomPresets
            capabilities={capabilities}
            zoom={zoom}
            onChange={setZoom}
          />
        </View>
      )}
      {capabilities?.hasFlash && (
        <View style={styles.torch}>
          <OverlayButton
            role="switch"
            aria-checked={isTorchOn}
            aria-label={t('camera.torch')}
            onPress={() => setIsTorchOn(!isTorchOn)}>
            <Icon
              name={isTorchOn ? 'flashlight' : 'flashlightOff'}
              color={isTorchOn ? colors.highlight : mediaColors.text}
            />
          </OverlayButton>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  focusFrame: {
    position: 'absolute',
    width: FOCUS_FRAME_SIZE,
    height: FOCUS_FRAME_SIZE,
    margin: -FOCUS_FRAME_SIZE / 2,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.highlight,
    pointerEvents: 'none',
  },
  zoom: {position: 'absolute', bottom: spacing.sm, alignSelf: 'center'},
  torch: {position: 'absolute', bottom: spacing.sm, right: spacing.sm},
});
