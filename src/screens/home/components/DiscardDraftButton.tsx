import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, useDisclosure} from '../../../components/ui';
import {discardDraft} from '../../../database/drafts/writes';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useSession} from '../../../session/hooks';
import {DiscardDialog} from '../../runner/components/DiscardDialog';

interface Props {
  draftId: string;
  draftName: string;
  color: string;
}

export function DiscardDraftButton({
  draftId,
  draftName,
  color,
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const dialog = useDisclosure();
  const deleteDraft = useExclusiveAction(() => discardDraft(session, draftId));

  return (
    <>
      <IconButton
        variant="plain"
        icon="trash"
        color={color}
        label={t('home.drafts.discard', {name: draftName})}
        onPress={dialog.open}
      />
      <DiscardDialog
        disclosure={dialog}
        isEdit={false}
        onDiscard={deleteDraft}
      />
    </>
  );
}
