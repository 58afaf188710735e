import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';
import {useActionAfterClose} from './useActionAfterClose';

interface Props {
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left by its button, a swipe or Android's back button. */
export function DiscardGuard({hasUnsavedChanges}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const closeDialog = (): void => setBlockedAction(null);
  const {closeThenRun, runPendingAction} = useActionAfterClose(closeDialog);
  usePreventRemove(hasUnsavedChanges, event =>
    setBlockedAction(event.data.action),
  );

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      onClose={closeDialog}
      onClosed={runPendingAction}
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.discardChanges.keepEditing')}
      isDestructive
      onConfirm={() =>
        blockedAction && closeThenRun(() => navigation.dispatch(blockedAction))
      }
    />
  );
}
