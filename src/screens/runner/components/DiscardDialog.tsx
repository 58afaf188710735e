import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ConfirmDialog,
  type Disclosure,
  useActionAfterClose,
} from '../../../components/ui';

interface Props {
  disclosure: Disclosure;
  isEdit: boolean;
  onDiscard: () => void;
}

export function DiscardDialog({
  disclosure,
  isEdit,
  onDiscard,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {closeThenRun, runPendingAction} = useActionAfterClose(
    disclosure.close,
  );
  const keyPrefix = isEdit ? 'common.discardChanges' : 'runner.discard';
  return (
    <ConfirmDialog
      isVisible={disclosure.isVisible}
      onClose={disclosure.close}
      onClosed={runPendingAction}
      isDestructive
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      confirmLabel={t('common.discard')}
      cancelLabel={t(
        isEdit ? 'common.discardChanges.keepEditing' : 'runner.discard.keep',
      )}
      onConfirm={() => closeThenRun(onDiscard)}
    />
  );
}
