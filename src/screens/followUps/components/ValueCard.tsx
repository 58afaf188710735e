import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card, Column, Icon, Text} from '../../../components/ui';
import {colors, spacing} from '../../../theme';

interface Props {
  label: string;
  value: string;
  isAlert?: boolean;
  /** Without it the value is read-only. */
  onPress?: () => void;
}

export function ValueCard({
  label,
  value,
  isAlert,
  onPress,
}: Props): ReactElement {
  const color = isAlert ? colors.danger : undefined;
  return (
    <Card
      label={`${label}: ${value}`}
      gap="xs"
      isAlert={isAlert}
      onPress={onPress}
      style={styles.card}>
      <Column isFlexible>
        <Text variant="label" color={color}>
          {label}
        </Text>
        <Text color={color}>{value}</Text>
      </Column>
      {onPress && <Icon name="chevronDown" size={16} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
});
