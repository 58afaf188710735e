import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones} from '../../theme';
import type {Tone} from '../../types';
import {useAnnouncement} from './announcements';
import {type Action, Button} from './Button';
import {Column} from './Column';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';
import {Text} from './Text';

/** These tones describe the screen, so a screen reader reaches them in order. */
const UNANNOUNCED_TONES: Tone[] = ['blue', 'gray'];

interface Props {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

export function Banner({
  tone,
  icon = tone === 'red' ? 'circleAlert' : 'info',
  title,
  message,
  action,
}: Props): ReactElement {
  const {fill, text} = tones[tone];
  useAnnouncement(
    UNANNOUNCED_TONES.includes(tone)
      ? undefined
      : [title, message].filter(Boolean).join('\n'),
  );
  return (
    <View style={[styles.banner, {backgroundColor: fill}]}>
      <Row
        accessible
        role={tone === 'red' ? 'alert' : 'status'}
        align="flex-start">
        <Icon name={icon} color={text} />
        <Column gap="xxs" isFlexible>
          {title ? (
            <Text variant="card" color={text}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={text}>{message}</Text> : null}
        </Column>
      </Row>
      {action && <Button {...action} variant="secondary" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {padding: spacing.md, gap: spacing.md, borderRadius: radii.button},
});
