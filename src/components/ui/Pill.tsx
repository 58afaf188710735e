import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii, spacing, tones} from '../../theme';
import type {Tone} from '../../types';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

function PillContent({label, tone = 'gray', icon}: Props): ReactElement {
  const {fill, text} = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, {backgroundColor: fill}]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="pill" color={text}>
        {label}
      </Text>
    </Row>
  );
}

export const Pill = memo(PillContent);

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
