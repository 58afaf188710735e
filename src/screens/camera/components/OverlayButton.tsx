import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/ui';
import {colors, radii, sizes, spacing} from '../../../theme';
import {Upright} from './Upright';

type Props = ComponentProps<typeof Touchable> & {children: ReactNode};

/** A round control over the live picture. */
export function OverlayButton({
  children,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable haptic="selection" {...touchableProps} style={styles.touchArea}>
      <View style={styles.disc}>
        <Upright>{children}</Upright>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {width: sizes.touch, height: sizes.touch, padding: spacing.xxs},
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.darkOverlay,
  },
});
