import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../../components/ui';
import {colors} from '../../../../theme';
import {
  areQuestionsEqual,
  isHighlighted,
  isMeasurement,
  type QuestionGroup,
} from '../../questions';
import {MeasurementBlock} from './MeasurementBlock';
import {QuestionBlock} from './QuestionBlock';

interface Props {
  questions: QuestionGroup;
  /** Takes the first question's key. It must be the same function in each render. */
  onMeasured: (key: string, height: number) => void;
}

function GroupCard({questions, onMeasured}: Props): ReactElement {
  const [first] = questions;
  return (
    <Card
      onLayout={event => onMeasured(first.key, event.nativeEvent.layout.height)}
      isAlert={questions.some(question => question.isBad)}
      style={questions.some(isHighlighted) && styles.highlighted}>
      {isMeasurement(first) ? (
        <MeasurementBlock questions={questions} />
      ) : (
        <QuestionBlock question={first} />
      )}
    </Card>
  );
}

/** Renders again only when one of its own questions has changed. */
export const QuestionGroupCard = memo(GroupCard, (previous, next) =>
  areQuestionsEqual(previous.questions, next.questions),
);

const styles = StyleSheet.create({
  highlighted: {
    borderColor: colors.fail,
    outlineColor: colors.fail,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
});
