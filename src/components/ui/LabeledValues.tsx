import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column} from './Column';
import {Row} from './Row';
import {Text} from './Text';

/** A longer value takes a line of its own instead of a tall, narrow column. */
const MAX_COLUMN_VALUE_LENGTH = 22;

interface Props {
  items: readonly {label: string; value: string}[];
  isLarge?: boolean;
}

export function LabeledValues({items, isLarge = false}: Props): ReactElement {
  return (
    <Row align="flex-start" isWrapping>
      {items.map(({label, value}, index) => (
        <Column
          key={index}
          accessible
          style={[
            styles.item,
            isLarge && styles.largeItem,
            value.length > MAX_COLUMN_VALUE_LENGTH && styles.longItem,
          ]}>
          <Text variant="label">{label}</Text>
          <Text variant={isLarge ? 'section' : 'body'}>{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {flexGrow: 1, flexBasis: 96},
  largeItem: {flexBasis: 120},
  longItem: {flexBasis: '100%'},
});
