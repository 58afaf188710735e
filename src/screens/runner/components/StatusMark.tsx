import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../../../components/ui';
import {colors, radii, spacing, tones} from '../../../theme';

export const STATUS_MARK_SIZE = 42;

const CURRENT_TONE = {fill: colors.accent, text: colors.textOnAccent};

interface Props {
  number: number;
  isComplete: boolean;
  isCurrent?: boolean;
}

/** The number of a step or an instance, which turns into a check mark once it is complete. */
export function StatusMark({
  number,
  isComplete,
  isCurrent,
}: Props): ReactElement {
  const {fill, text} = isCurrent
    ? CURRENT_TONE
    : tones[isComplete ? 'green' : 'gray'];
  return (
    <View aria-hidden style={[styles.mark, {backgroundColor: fill}]}>
      {isComplete ? (
        <Icon name="check" color={text} />
      ) : (
        <Text variant="card" color={text}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: STATUS_MARK_SIZE,
    minHeight: STATUS_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
