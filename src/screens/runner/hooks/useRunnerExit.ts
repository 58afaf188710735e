import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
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

interface Options {
  draft: VisitDraft;
  hasSaveFailed: boolean;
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
  onSystemBack,
}: Options): RunnerExit {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showError = useErrorToast();
  const discardDialog = useDisclosure();

  function leaveScreen(): void {
    navigation.dispatch(StackActions.pop());
  }

  function discardAndClose(): void {
    discardDraft(session, draft.id).catch(showError);
    leaveScreen();
  }

  function closeRunner(): void {
    if (draft.purpose === 'visit') {
      if (hasSaveFailed) {
        showToast({message: t('runner.status.notSavedMessage'), tone: 'error'});
      }
      leaveScreen();
    } else if (hasEditChanges(draft)) {
      discardDialog.open();
    } else {
      discardAndClose();
    }
  }

  usePreventRemove(true, ({data: {action}}) => {
    if (action.type === 'GO_BACK') {
      (onSystemBack ?? closeRunner)();
    } else {
      navigation.dispatch(action);
    }
  });

  return {closeRunner, discardAndClose, discardDialog};
}
