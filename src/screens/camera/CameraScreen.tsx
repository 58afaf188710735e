import {useIsFocused} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {DarkScreen} from '../../components/photos/DarkScreen';
import type {RootScreenProps} from '../../navigation/routes';
import {useServices} from '../../services';
import type {
  CameraStatus,
  FlashMode,
  ViewfinderHandle,
} from '../../services/camera';
import {durations} from '../../theme';
import {mediaColors} from '../../theme/media';
import {CameraControls} from './components/CameraControls';
import {CameraUnavailable} from './components/CameraUnavailable';
import {FlashButton} from './components/FlashButton';
import {LiveView} from './components/LiveView';
import {ProblemBanner} from './components/ProblemBanner';
import {ShotStrip} from './components/ShotStrip';
import {RotationContext} from './components/Upright';
import {useCameraAccess} from './useCameraAccess';
import {useCameraTarget} from './useCameraTarget';
import {useCapture} from './useCapture';
import {useDeferredClose} from './useDeferredClose';

const BLINK_OPACITY = 0.55;

export function CameraScreen({
  navigation,
  route,
}: RootScreenProps<'Camera'>): ReactElement {
  const {haptics} = useServices();
  const {permission, isAppActive} = useCameraAccess();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});
  const [attemptCount, setAttemptCount] = useState(0);
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [rotation, setRotation] = useState(0);
  const blinkOpacity = useSharedValue(0);
  const blinkStyle = useAnimatedStyle(() => ({opacity: blinkOpacity.get()}));
  const state = permission === 'denied' ? 'denied' : status.state;
  const capabilities = status.state === 'ready' ? status.capabilities : null;

  const cameraTarget = useCameraTarget(route.params);
  const capture = useCapture(cameraTarget, state === 'ready');
  const {isClosing} = useDeferredClose(capture.isSaving);
  const flashButton = useMemo(
    () => <FlashButton mode={flashMode} onChange={setFlashMode} />,
    [flashMode],
  );

  async function takePhoto(): Promise<boolean> {
    const viewfinder = viewfinderRef.current;
    return (
      viewfinder !== null &&
      capture.saveShot('camera', destination => {
        haptics.play('impact');
        blinkOpacity.set(
          withSequence(
            withTiming(BLINK_OPACITY, {duration: 0}),
            withTiming(0, {duration: durations.short}),
          ),
        );
        return viewfinder.capturePhoto(
          destination,
          capabilities?.hasFlash ? flashMode : 'off',
        );
      })
    );
  }

  function restartCamera(): void {
    setStatus({state: 'starting'});
    setAttemptCount(attemptCount + 1);
  }

  return (
    <RotationContext value={rotation}>
      <DarkScreen
        title={cameraTarget.title}
        subtitle={cameraTarget.subtitle}
        headerRight={capabilities?.hasFlash && flashButton}>
        <View style={styles.stage}>
          {permission === 'granted' && (
            <LiveView
              key={attemptCount}
              viewfinderRef={viewfinderRef}
              isActive={(isAppActive && isFocused) || capture.isSaving}
              capabilities={capabilities}
              onStatusChange={setStatus}
              onRotationChange={setRotation}
            />
          )}
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.blink, blinkStyle]}
          />
          {state !== 'ready' && state !== 'starting' && (
            <CameraUnavailable
              reason={state}
              onRetry={restartCamera}
              onOpenSystemCamera={capture.openSystemCamera}
              onPickPhotos={capture.pickFromLibrary}
            />
          )}
          {capture.problem && <ProblemBanner problem={capture.problem} />}
        </View>
        <ShotStrip
          target={cameraTarget.target}
          shots={cameraTarget.shots}
          hasHint={state === 'ready'}
          onNextItem={cameraTarget.startNextItem}
        />
        <CameraControls
          photoCount={cameraTarget.totalCount}
          canShoot={state === 'ready' && !isClosing}
          isClosing={isClosing}
          onShoot={takePhoto}
          onPickPhotos={capture.pickFromLibrary}
          onDone={navigation.goBack}
        />
      </DarkScreen>
    </RotationContext>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, overflow: 'hidden', backgroundColor: mediaColors.surface},
  blink: {backgroundColor: mediaColors.text, pointerEvents: 'none'},
});
