import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {firstValueFrom, race, timer} from 'rxjs';
import {showToast, useErrorToast} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {
  discardDraft,
  saveEditDraft,
  submitDraft,
} from '../../../database/drafts/writes';
import {useServices} from '../../../services';
import {useSession} from '../../../session/hooks';
import {leaveRunner} from '../leaveRunner';
import type {DraftLocation} from './useDraftLocation';

/** Submit waits this long for a fix. The attempt has been running since Review opened. */
const SUBMIT_LOCATION_TIMEOUT_MS = 3000;

interface DraftFinishing {
  /** Submits a visit, saves an edit or ends a try-out, then leaves the runner. */
  finishDraft: () => void;
  isFinishing: boolean;
}

export function useFinishDraft(
  draft: VisitDraft,
  location: DraftLocation,
): DraftFinishing {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const {haptics} = useServices();
  const showError = useErrorToast();

  function closeWithMessage(message: string): void {
    showToast({message});
    leaveRunner(navigation);
  }

  async function submitVisit(): Promise<void> {
    await firstValueFrom(
      race(location.requestLocation(), timer(SUBMIT_LOCATION_TIMEOUT_MS)),
    );
    await session.media.flushCaptures(draft.id);
    const visitId = await submitDraft(session, draft.id);
    haptics.play('success');
    leaveRunner(navigation, StackActions.replace('VisitSubmitted', {visitId}));
  }

  async function saveEdit(): Promise<void> {
    await session.media.flushCaptures(draft.id);
    const hasRevision = await saveEditDraft(session, draft.id);
    closeWithMessage(
      t(
        hasRevision ? 'runner.review.editSaved' : 'runner.review.editUnchanged',
      ),
    );
  }

  async function endTryOut(): Promise<void> {
    await discardDraft(session, draft.id);
    closeWithMessage(t('runner.review.tryOutFinished'));
  }

  const {mutate, isPending} = useMutation({
    mutationFn: {visit: submitVisit, edit: saveEdit, tryOut: endTryOut}[
      draft.purpose
    ],
    onError: showError,
  });
  return {finishDraft: () => mutate(), isFinishing: isPending};
}
