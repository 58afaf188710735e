import type {ReactElement} from 'react';
import {colors} from '../../theme';
import type {Tone} from '../../types';
import {Column, Heading, type IconName, IconTile, Row, Text} from '../ui';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Explains a form, at the top of its card. */
export function FormIntro({icon, tone, title, message}: Props): ReactElement {
  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Heading title={title} />
      </Row>
      <Text color={colors.textSecondary}>{message}</Text>
    </Column>
  );
}
