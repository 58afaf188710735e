import type {ReactElement} from 'react';
import {colors} from '../../theme';
import {Text} from './Text';

/** Goes inside the `Text` of a label. The no-break space keeps it on the last word's line. */
export function RequiredMark(): ReactElement {
  return <Text color={colors.fail}>{'\u00A0*'}</Text>;
}
