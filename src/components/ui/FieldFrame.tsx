import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import {Icon} from './Icon';
import {RequiredMark} from './RequiredMark';
import {Row} from './Row';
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
      {error ? (
        <Row
          accessible
          role="alert"
          aria-live="polite"
          gap="xs"
          align="flex-start">
          <Icon name="circleAlert" size={17} color={colors.danger} />
          <Text variant="caption" color={colors.danger}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
});
