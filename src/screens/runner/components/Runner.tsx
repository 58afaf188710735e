import {type ReactElement, useMemo} from 'react';
import {Screen, useDisclosure} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {useDraftLocation} from '../hooks/useDraftLocation';
import {useFinishDraft} from '../hooks/useFinishDraft';
import {useInstanceActions} from '../hooks/useInstanceActions';
import {usePageNavigation} from '../hooks/usePageNavigation';
import {useRunnerExit} from '../hooks/useRunnerExit';
import {getPageKey} from '../page';
import {getDraftProgress} from '../progress';
import {buildQuestions, findNextLength, type QuestionFocus} from '../questions';
import {useRunnerActions} from '../RunnerContext';
import {DiscardDialog} from './DiscardDialog';
import {DoubleTapGuard} from './DoubleTapGuard';
import {TapeKeypad} from './keypad/TapeKeypad';
import {OverviewSheet} from './OverviewSheet';
import {PageTransition} from './PageTransition';
import {ReviewFooter} from './review/ReviewFooter';
import {ReviewPage} from './review/ReviewPage';
import {RunnerHeader} from './RunnerHeader';
import {StepBody} from './StepBody';
import {StepFooter} from './StepFooter';

interface Props {
  draft: VisitDraft;
  focus: QuestionFocus | null;
  hasSaveFailed: boolean;
}

export function Runner({draft, focus, hasSaveFailed}: Props): ReactElement {
  const {setFocus} = useRunnerActions();
  const overview = useDisclosure();
  const progress = useMemo(() => getDraftProgress(draft), [draft]);
  const pages = usePageNavigation(draft, progress.steps);
  const {page} = pages;
  const instanceActions = useInstanceActions(draft, pages.openInstance);
  const location = useDraftLocation(draft, page === null);
  const {finishDraft, isFinishing} = useFinishDraft(draft, location);

  const questions = page?.section
    ? buildQuestions(draft, page.section, page.stepStatus.sections, focus)
    : [];
  const keypadQuestion = questions.find(
    item => item.focus?.target === 'keypad',
  );
  const {closeRunner, discardAndClose, discardDialog} = useRunnerExit({
    draft,
    hasSaveFailed,
    isFinishing,
    onSystemBack: keypadQuestion
      ? () => setFocus(null)
      : pages.openPreviousPage,
  });
  const pageKey = getPageKey(page);
  const stepCount = progress.steps.length;
  const pageIndex = page?.stepIndex ?? stepCount;

  function renderFooter(): ReactElement {
    if (keypadQuestion?.field.type === 'measure') {
      return (
        <TapeKeypad
          question={keypadQuestion}
          unit={keypadQuestion.field.unit}
          nextQuestion={findNextLength(questions, keypadQuestion.key)}
        />
      );
    }
    return (
      <DoubleTapGuard resetKey={pageKey}>
        {page ? (
          <StepFooter
            page={page}
            pages={pages}
            onAddItem={instanceActions.addItem}
          />
        ) : (
          <ReviewFooter
            purpose={draft.purpose}
            remainingCount={progress.remainingCount}
            isFinishing={isFinishing}
            onBack={pages.openPreviousPage}
            onFinish={finishDraft}
          />
        )}
      </DoubleTapGuard>
    );
  }

  return (
    <Screen
      header={
        <RunnerHeader
          draft={draft}
          pageIndex={pageIndex}
          stepCount={stepCount}
          hasSaveFailed={hasSaveFailed}
          onClose={closeRunner}
        />
      }
      footer={renderFooter()}>
      <PageTransition pageKey={pageKey} pageIndex={pageIndex}>
        {page ? (
          <StepBody
            draft={draft}
            page={page}
            stepCount={stepCount}
            questions={questions}
            instanceActions={instanceActions}
            onOpenInstance={id =>
              pages.openInstance(page.stepStatus.step.id, id)
            }
            onOpenOverview={overview.open}
          />
        ) : (
          <ReviewPage
            draft={draft}
            progress={progress}
            locationStatus={location.status}
            isLocked={isFinishing}
            pages={pages}
            onDiscard={discardDialog.open}
          />
        )}
      </PageTransition>
      <OverviewSheet
        disclosure={overview}
        draft={draft}
        steps={progress.steps}
        pages={pages}
        onDiscard={discardDialog.open}
      />
      <DiscardDialog
        disclosure={discardDialog}
        isEdit={draft.purpose === 'edit'}
        onDiscard={discardAndClose}
      />
    </Screen>
  );
}
