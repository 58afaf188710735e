import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Icon} from './Icon';
import {Row} from './Row';
import {RowContent, type RowContentProps} from './RowContent';
import {RowGroup} from './RowGroup';
import {Touchable} from './Touchable';

interface Props extends RowContentProps {
  isExpanded: boolean;
  onToggle: () => void;
  children?: ReactNode;
}

/** `left` stays outside the toggle, so it can be a control such as a drag handle. */
export function Accordion({
  left,
  isExpanded,
  onToggle,
  children,
  ...contentProps
}: Props): ReactElement {
  return (
    <RowGroup>
      <Row>
        {left}
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onToggle()}
          style={styles.toggle}>
          <RowContent {...contentProps}>
            <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} />
          </RowContent>
        </Touchable>
      </Row>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  toggle: {flex: 1},
  content: {paddingBottom: spacing.md},
});
