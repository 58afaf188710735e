import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  type Action,
  Button,
  Column,
  Row,
  Text,
  useAnnouncement,
} from '../../../../components/ui';
import {radii, spacing, tones} from '../../../../theme';

interface Props {
  prompt: string;
  actions: Action[];
}

export function SuggestionPanel({prompt, actions}: Props): ReactElement {
  useAnnouncement(prompt);
  return (
    <Column gap="sm" style={styles.panel}>
      <Text color={tones.amber.text}>{prompt}</Text>
      <Row isWrapping>
        {actions.map((action, index) => (
          <Button key={index} {...action} variant="secondary" isCompact />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: tones.amber.fill,
  },
});
