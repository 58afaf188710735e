import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, G, LinearGradient, Path, Rect, Stop} from 'react-native-svg';
import {logoColors} from '../../theme';

interface Props {
  size?: number;
}

export function Logo({size = 72}: Props): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={logoColors.start} />
            <Stop offset="1" stopColor={logoColors.end} />
          </LinearGradient>
        </Defs>
        <Rect width="72" height="72" rx="21" fill={`url(#${gradientId})`} />
        <G
          fill="none"
          strokeWidth="6.5"
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path stroke={logoColors.check} d="m27 39 12 16 19-24" />
          <Path
            stroke={logoColors.letter}
            d="M16 55V17h13a10.5 10.5 0 0 1 0 21H16"
          />
        </G>
      </Svg>
    </View>
  );
}
