import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import {ProgressBar} from './ProgressBar';
import {Row} from './Row';

/** More segments than this would be too narrow to tell apart. */
const MAX_SEGMENT_COUNT = 20;

interface Props {
  stepCount: number;
  completedCount: number;
  /** The accessible name. */
  label: string;
}

function StepProgressContent({
  stepCount,
  completedCount,
  label,
}: Props): ReactElement {
  if (stepCount > MAX_SEGMENT_COUNT) {
    return <ProgressBar progress={completedCount / stepCount} label={label} />;
  }
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
      gap="xs">
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < completedCount && styles.completed]}
        />
      ))}
    </Row>
  );
}

export const StepProgress = memo(StepProgressContent);

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  completed: {backgroundColor: colors.accent},
});
