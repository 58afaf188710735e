import {type ReactElement, type Ref, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors} from '../../theme';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {Row} from './Row';
import {surfaces} from './surfaces';
import {Text} from './Text';

interface Props extends FieldFrameProps {
  digitCount: number;
  value: string;
  onChangeText: (digits: string) => void;
  ref?: Ref<TextInput>;
}

/** One invisible input lies over the boxes, so that paste and autofill fill them all. */
export function CodeField({
  digitCount,
  value,
  onChangeText,
  ref,
  ...frameProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, digitCount - 1);
  return (
    <FieldFrame {...frameProps}>
      <View>
        <Row aria-hidden gap="xs">
          {Array.from({length: digitCount}, (_, index) => (
            <View
              key={index}
              style={[
                surfaces.input,
                styles.box,
                Boolean(frameProps.error) && surfaces.invalid,
                isFocused && index === activeIndex && surfaces.focused,
              ]}>
              <Text variant="page">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={frameProps.label}
          accessibilityHint={frameProps.error}
          value={value}
          onChangeText={text =>
            onChangeText(text.replace(/\D/g, '').slice(0, digitCount))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, minHeight: 58, justifyContent: 'center', paddingHorizontal: 0},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {opacity: 0.02, color: colors.transparent},
});
