import {useEffect, useEffectEvent, useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../../theme';
import {mediaColors} from '../../../theme/media';

const SIZE = 76;
const HOLD_DELAY_MS = 300;
/** At most three shots a second, which also keeps the screen's blink safe to watch. */
const RUN_INTERVAL_MS = 350;

interface Props {
  isDisabled: boolean;
  /** Resolves with whether the shot was saved. */
  onShoot: () => Promise<boolean>;
}

/** A tap takes one photo; holding takes a run, paced by the camera. */
export function ShutterButton({isDisabled, onShoot}: Props): ReactElement {
  const {t} = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const takeShot = useEffectEvent(onShoot);
  // A press that the camera's loss interrupts must not resume when it returns.
  if (isHeld && isDisabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    let canShoot = true;
    const timer = setInterval(async () => {
      if (canShoot) {
        canShoot = false;
        canShoot = await takeShot();
      }
    }, RUN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRun(): void {
    void onShoot();
    setIsHeld(true);
  }

  return (
    <Pressable
      role="button"
      aria-label={t('camera.shutter')}
      accessibilityHint={t('camera.hint')}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => {
        void onShoot();
      }}
      onLongPress={startRun}
      onPressOut={() => setIsHeld(false)}
      style={[styles.ring, isDisabled && styles.disabled]}>
      {({pressed}) => (
        <View
          style={[
            styles.disc,
            pressed && styles.pressed,
            isHeld && styles.held,
          ]}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.full,
    borderColor: mediaColors.text,
  },
  disabled: {opacity: 0.3},
  disc: {flex: 1, borderRadius: radii.full, backgroundColor: mediaColors.text},
  pressed: {transform: [{scale: 0.88}]},
  held: {backgroundColor: colors.highlight},
});
