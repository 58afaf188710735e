import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KEY_GAP} from './KeypadButton';

interface Props {
  children: ReactNode;
}

export function KeypadRow({children}: Props): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: KEY_GAP, marginTop: KEY_GAP},
});
