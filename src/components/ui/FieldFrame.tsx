import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FieldError} from './FieldError';
import {RequiredMark} from './RequiredMark';
import {Text} from './Text';

export interface FieldFrameProps {
  label: string;
  /** The label is then only the control's accessible name. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  error?: string;
  hint?: string;
}

interface Props extends FieldFrameProps {
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  isRequired,
  error,
  hint,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <Text>
          {label}
          {isRequired && <RequiredMark />}
        </Text>
      )}
      {children}
      {error ? <FieldError label={label} error={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
});
