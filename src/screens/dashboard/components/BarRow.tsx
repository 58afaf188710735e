import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Column, Icon, Row, Text, Touchable} from '../../../components/ui';
import {colors, radii, sizes} from '../../../theme';

interface Props {
  title: string;
  subtitle: string;
  value: string;
  /** The length of the bar, from 0 to 1. */
  ratio: number;
  color: string;
  onPress: () => void;
}

/** One row of a horizontal bar chart. An empty one cannot be pressed. */
export function BarRow({
  title,
  subtitle,
  value,
  ratio,
  color,
  onPress,
}: Props): ReactElement {
  const isEmpty = ratio === 0;
  return (
    <Touchable disabled={isEmpty} onPress={onPress} style={styles.row}>
      <Row>
        <Column gap="none" isFlexible>
          <Text>{title}</Text>
          <Text variant="label">{subtitle}</Text>
        </Column>
        <Text variant="chip" color={isEmpty ? colors.textSecondary : color}>
          {value}
        </Text>
        {!isEmpty && (
          <Icon name="chevronRight" size={16} color={colors.textSecondary} />
        )}
      </Row>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            {width: `${ratio * 100}%`, backgroundColor: color},
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touch, gap: 6},
  track: {borderRadius: radii.full, backgroundColor: colors.divider},
  bar: {height: 6, borderRadius: radii.full},
});
