import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, ListRow} from '../../../components/ui';
import {getLabel, joinLabels} from '../../../forms/labels';
import {useLanguage} from '../../../i18n';
import {colors} from '../../../theme';
import type {StepStatus} from '../progress';
import {StatusMark} from './StatusMark';

interface Props {
  stepStatus: StepStatus;
  number: number;
  isCurrent?: boolean;
  onPress: () => void;
}

export function StepRow({
  stepStatus,
  number,
  isCurrent,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {step, sections, missingInstanceCount, remainingCount, badCount} =
    stepStatus;
  const isStarted = sections.some(section =>
    section.answers.some(answer => answer.value !== null),
  );

  function describeProgress(): string {
    if (missingInstanceCount > 0) {
      return t('runner.repeat.addMore', {count: missingInstanceCount});
    }
    if (remainingCount > 0) {
      return t('runner.answersLeft', {count: remainingCount});
    }
    if (step.repeat && sections.length > 0) {
      return t('runner.overview.added', {count: sections.length});
    }
    return t(`runner.overview.${isStarted ? 'complete' : 'notStarted'}`);
  }

  return (
    <ListRow
      left={
        <StatusMark
          number={number}
          isComplete={isStarted && remainingCount === 0}
          isCurrent={isCurrent}
        />
      }
      title={getLabel(step, language)}
      subtitle={joinLabels(
        describeProgress(),
        badCount > 0 && t('runner.badResults', {count: badCount}),
      )}
      right={badCount > 0 && <Icon name="flag" color={colors.danger} />}
      onPress={onPress}
    />
  );
}
