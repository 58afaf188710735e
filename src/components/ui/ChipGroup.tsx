import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Row} from './Row';

interface Props {
  role: 'tablist' | 'radiogroup' | 'group';
  label: string;
  children: ReactNode;
}

/** Chips that wrap onto further lines. */
export function ChipGroup({role, label, children}: Props): ReactElement {
  return (
    <Row role={role} aria-label={label} isWrapping style={styles.group}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The chips' touch areas keep the lines apart, and extend into the gaps around them.
  group: {rowGap: 0, marginVertical: -spacing.xs},
});
