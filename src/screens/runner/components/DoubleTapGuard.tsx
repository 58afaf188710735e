import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../../../components/ui';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface Props {
  /** A change means that the buttons now do something else. */
  resetKey: string;
  children: ReactNode;
}

/** A row that ignores the second tap of a double tap, which would land on the next page's button. */
export function DoubleTapGuard({resetKey, children}: Props): ReactElement {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettledKey(resetKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [resetKey]);

  const isLocked = settledKey !== resetKey;
  return (
    <Row
      testID="runner-actions"
      aria-busy={isLocked}
      align="stretch"
      style={[styles.row, isLocked && styles.locked]}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1},
  locked: {pointerEvents: 'none'},
});
