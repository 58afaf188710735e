import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, sizes, spacing, textVariants} from '../../theme';
import type {DateTimePickerProps} from '../system';

function renderButton(label: string, onPress: () => void): ReactElement {
  return (
    <TouchableOpacity
      accessibilityRole="button"
      onPress={onPress}
      style={styles.button}>
      <Text style={styles.buttonLabel}>{label}</Text>
    </TouchableOpacity>
  );
}

/** iOS has only an inline picker, so this puts it in a sheet with two buttons. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(props.value);

  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={props.onCancel}>
        <Pressable
          accessible={false}
          onPress={props.onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <View style={styles.header}>
            {renderButton(props.cancelLabel, props.onCancel)}
            <Text
              accessibilityRole="header"
              numberOfLines={2}
              style={styles.title}>
              {props.title}
            </Text>
            {renderButton(props.confirmLabel, () => props.onConfirm(value))}
          </View>
          <DateTimePicker
            mode={props.mode}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            value={value}
            locale={props.locale}
            accentColor={colors.accent}
            themeVariant="light"
            onValueChange={(_event, newValue) => setValue(newValue)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm},
  title: {...textVariants.card, flex: 1, textAlign: 'center'},
  button: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  buttonLabel: {...textVariants.button, color: colors.accentText},
});
