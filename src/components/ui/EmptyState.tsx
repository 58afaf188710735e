import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import type {Tone} from '../../types';
import {type Action, Button} from './Button';
import {Column} from './Column';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {surfaces} from './surfaces';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" align="center" style={styles.container}>
      <View style={[surfaces.card, styles.iconFrame]}>
        <IconTile icon={icon} tone={tone} size={64} />
      </View>
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text color={colors.textSecondary} align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl},
  iconFrame: {padding: spacing.sm, borderRadius: radii.sheet},
  text: {width: '100%', maxWidth: 310},
  action: {width: '100%', maxWidth: 260},
});
