import type {ReactElement} from 'react';
import {colors} from '../../theme';
import {useAnnouncement} from './announcements';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface Props {
  /** The field's label, which the announcement starts with. */
  label: string;
  error: string;
}

export function FieldError({label, error}: Props): ReactElement {
  useAnnouncement(`${label}: ${error}`);
  return (
    <Row accessible role="alert" gap="xs" align="flex-start">
      <Icon name="circleAlert" size={17} color={colors.danger} />
      <Text variant="caption" color={colors.danger}>
        {error}
      </Text>
    </Row>
  );
}
