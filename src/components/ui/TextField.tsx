import {type ReactElement, type ReactNode, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {colors, sizes, spacing, textVariants} from '../../theme';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {surfaces} from './surfaces';
import {Text} from './Text';
import {useFieldHint} from './useFieldHint';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  icon?: IconName;
  /** A unit, shown after the value. */
  suffix?: string;
  /** A plain `IconButton` at the end of the box. */
  right?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  isRequired,
  error,
  hint,
  icon,
  suffix,
  right,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const accessibilityHint = useFieldHint({error, isRequired});
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const accessory = secureTextEntry ? (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eyeOff' : 'eye'}
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    right
  );

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      isRequired={isRequired}
      error={error}
      hint={hint}>
      <View
        style={[
          surfaces.input,
          isFocused && surfaces.focused,
          Boolean(error) && surfaces.invalid,
        ]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={accessibilityHint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          // The default label of the button above an iOS number pad is always English.
          inputAccessoryViewButtonLabel={t(
            inputProps.enterKeyHint === 'next' ? 'common.next' : 'common.done',
          )}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {suffix ? <Text variant="caption">{suffix}</Text> : null}
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS draws a single-line input with one off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 0,
    fontFamily: textVariants.input.fontFamily,
    fontSize: textVariants.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 72, paddingVertical: 14, textAlignVertical: 'top'},
  accessory: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});
