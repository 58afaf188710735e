import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../../components/ui';
import {colors, radii, spacing} from '../../../../theme';

interface Props {
  note: string | null;
}

export function AnswerNote({note}: Props): ReactNode {
  return (
    note !== null && (
      <View style={styles.note}>
        <Text variant="paragraph" selectable>
          {note}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.page,
  },
});
