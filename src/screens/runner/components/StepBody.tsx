import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitDraft} from '../../../database/drafts/table';
import {getLabel, joinLabels} from '../../../forms/labels';
import {formatInstanceNumber} from '../../../forms/summary';
import {useLanguage} from '../../../i18n';
import type {InstanceActions} from '../hooks/useInstanceActions';
import type {StepPage} from '../page';
import {groupQuestions, type Question} from '../questions';
import {PassRemainingButton} from './PassRemainingButton';
import {QuestionList} from './questions/QuestionList';
import {InstanceChips} from './repeats/InstanceChips';
import {InstanceList} from './repeats/InstanceList';
import {InstanceMenu} from './repeats/InstanceMenu';
import {StepTitle} from './StepTitle';

interface Props {
  draft: VisitDraft;
  page: StepPage;
  stepCount: number;
  questions: Question[];
  instanceActions: InstanceActions;
  /** Null opens the list of instances. */
  onOpenInstance: (instanceId: string | null) => void;
  onOpenOverview: () => void;
}

/** A step's questions, one instance of a repeating step, or the list of its instances. */
export function StepBody({
  draft,
  page: {stepIndex, stepStatus, section},
  stepCount,
  questions,
  instanceActions,
  onOpenInstance,
  onOpenOverview,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {step} = stepStatus;
  const position = t('runner.stepOf', {
    number: stepIndex + 1,
    total: stepCount,
  });
  const stepLabel = getLabel(step, language);

  if (!section) {
    return (
      <InstanceList
        header={
          <StepTitle
            caption={position}
            title={stepLabel}
            onPress={onOpenOverview}
          />
        }
        stepStatus={stepStatus}
        photos={draft.content.photos}
        actions={instanceActions}
        onOpen={onOpenInstance}
      />
    );
  }
  const {instance} = section;
  return (
    <>
      {instance && (
        <InstanceChips
          stepStatus={stepStatus}
          instanceId={instance.id}
          onOpen={onOpenInstance}
        />
      )}
      <QuestionList
        groups={groupQuestions(questions)}
        header={
          <StepTitle
            caption={instance ? joinLabels(position, stepLabel) : position}
            title={
              instance ? formatInstanceNumber(section, language) : stepLabel
            }
            onPress={onOpenOverview}>
            {draft.definition.allowPassRemaining && (
              <PassRemainingButton questions={questions} />
            )}
            {instance && (
              <InstanceMenu
                step={step}
                instance={instance}
                actions={instanceActions}
              />
            )}
          </StepTitle>
        }
      />
    </>
  );
}
