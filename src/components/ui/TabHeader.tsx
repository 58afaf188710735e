import type {ReactElement, ReactNode} from 'react';
import {Heading} from './Heading';
import {Row} from './Row';
import {surfaces} from './surfaces';

interface Props {
  title: string;
  subtitle?: string;
  right?: ReactNode;
}

export function TabHeader({title, subtitle, right}: Props): ReactElement {
  return (
    <Row style={surfaces.header}>
      <Heading
        variant="page"
        title={title}
        subtitle={subtitle}
        numberOfLines={2}
      />
      {right}
    </Row>
  );
}
