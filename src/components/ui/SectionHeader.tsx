import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {type Action, Button} from './Button';
import {Heading} from './Heading';
import {Row} from './Row';

interface Props {
  title: string;
  action?: Action;
}

export function SectionHeader({title, action}: Props): ReactElement {
  return (
    <Row style={action ? styles.withAction : styles.withoutAction}>
      <Heading title={title} />
      {action && <Button {...action} variant="text" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  withoutAction: {marginTop: spacing.xs},
  // The action's touch area extends into the gaps above and below.
  withAction: {marginTop: -spacing.sm, marginBottom: -spacing.md},
});
