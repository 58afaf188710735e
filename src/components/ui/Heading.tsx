import {memo, type ReactElement} from 'react';
import {Column} from './Column';
import {Text} from './Text';

interface Props {
  title: string;
  subtitle?: string;
  variant?: 'page' | 'section';
  numberOfLines?: number;
  subtitleLineCount?: number;
}

function HeadingContent({
  title,
  subtitle,
  variant = 'section',
  numberOfLines,
  subtitleLineCount = numberOfLines,
}: Props): ReactElement {
  return (
    <Column isFlexible>
      <Text role="heading" variant={variant} numberOfLines={numberOfLines}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

/** The title and subtitle in a header row. */
export const Heading = memo(HeadingContent);
