import type {ReactElement} from 'react';
import {Icon, type IconName, Row, Text} from '../../../components/ui';
import {tones} from '../../../theme';

interface Props {
  icon?: IconName;
  message: string;
}

export function WarningLine({icon = 'info', message}: Props): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={tones.amber.text} />
      <Text variant="caption" color={tones.amber.text}>
        {message}
      </Text>
    </Row>
  );
}
