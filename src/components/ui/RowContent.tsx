import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../theme';
import type {Tone} from '../../types';
import {Column} from './Column';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Text} from './Text';

export interface RowContentProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown before the text, such as an avatar. */
  left?: ReactNode;
  /** Pills below the text, where a long one cannot squeeze it. */
  badge?: ReactNode;
}

interface Props extends RowContentProps {
  titleColor?: string;
  /** Shown after the text. */
  children?: ReactNode;
}

/** The layout that every kind of row shares. */
export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  left,
  badge,
  titleColor,
  children,
}: Props): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {left}
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="xxs" isFlexible>
        <Text variant="card" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {badge ? (
          <Row gap="xs" isWrapping style={styles.badge}>
            {badge}
          </Row>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.input, paddingVertical: 10},
  badge: {marginTop: spacing.xxs},
});
