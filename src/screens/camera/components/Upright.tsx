import {createContext, use} from 'react';
import type {ReactElement, ReactNode} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {durations} from '../../../theme';

/** The clockwise degrees that counter the phone's rotation. */
export const RotationContext = createContext(0);

/** Keeps an icon readable when the phone is held sideways; the layout itself stays put. */
export function Upright({children}: {children: ReactNode}): ReactElement {
  const degrees = use(RotationContext);
  const duration = durations.medium;
  const style = useAnimatedStyle(() => ({
    transform: [{rotate: withTiming(`${degrees}deg`, {duration})}],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
