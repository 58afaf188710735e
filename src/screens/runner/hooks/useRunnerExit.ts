import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  type Disclosure,
  showToast,
  useDisclosure,
  useErrorToast,
} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {discardDraft, hasEditChanges} from '../../../database/drafts/writes';
import {useSession} from '../../../session/hooks';
import {leaveRunner} from '../leaveRunner';

interface Options {
  draft: VisitDraft;
  hasSaveFailed: boolean;
  /** Submit is under way, and will leave the runner itself. */
  isFinishing: boolean;
  /** What Android's back button does. With null it closes the runner. */
  onSystemBack: (() => void) | null;
}

interface RunnerExit {
  /** Keeps a visit's draft, deletes a try-out, and asks before it drops an edit's changes. */
  closeRunner: () => void;
  discardAndClose: () => void;
  discardDialog: Disclosure;
}

export function useRunnerExit({
  draft,
  hasSaveFailed,
  isFinishing,
  onSystemBack,
}: Options): RunnerExit {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showError = useErrorToast();
  const discardDialog = useDisclosure();

  function discardAndClose(): void {
    discardDraft(session, draft.id).catch(showError);
    leaveRunner(navigation);
  }

  async function closeUnlessEdited(): Promise<void> {
    // `draft` lacks a change whose transition has not rendered yet.
    const latestDraft = await session.drafts.findDraft(draft.id);
    if (latestDraft && hasEditChanges(latestDraft)) {
      discardDialog.open();
    } else {
      discardAndClose();
    }
  }

  function closeRunner(): void {
    if (isFinishing) {
      return;
    }
    if (draft.purpose === 'visit') {
      if (hasSaveFailed) {
        showToast({message: t('runner.status.notSavedMessage'), tone: 'error'});
      }
      leaveRunner(navigation);
    } else {
      closeUnlessEdited().catch(showError);
    }
  }

  usePreventRemove(true, ({data: {action}}) => {
    if (action.type !== 'GO_BACK') {
      navigation.dispatch(action);
    } else if (!isFinishing) {
      (onSystemBack ?? closeRunner)();
    }
  });

  return {closeRunner, discardAndClose, discardDialog};
}
