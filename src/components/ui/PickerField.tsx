import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {surfaces} from './surfaces';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useFieldHint} from './useFieldHint';

interface Props extends FieldFrameProps {
  /** The current value, as shown. */
  text?: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...frameProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {label, error} = frameProps;
  const accessibilityHint = useFieldHint(frameProps);
  const shownText = text || (placeholder ?? t('common.choose'));

  function openPicker(): void {
    // An input that keeps its focus reopens the keyboard when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Row gap="none">
        <Touchable
          aria-label={`${label}: ${shownText}`}
          accessibilityHint={accessibilityHint}
          onPress={openPicker}
          style={[
            surfaces.input,
            styles.button,
            Boolean(error) && surfaces.invalid,
          ]}>
          {icon && <Icon name={icon} />}
          <Text
            variant="input"
            color={text ? colors.text : colors.textSecondary}
            style={styles.text}>
            {shownText}
          </Text>
          {!(text && onClear) && <Icon name="chevronDown" />}
        </Touchable>
        {text && onClear ? (
          <IconButton
            variant="plain"
            icon="x"
            label={t('common.clearField', {label})}
            onPress={onClear}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingVertical: spacing.sm},
  text: {flex: 1, paddingHorizontal: spacing.xxs},
});
