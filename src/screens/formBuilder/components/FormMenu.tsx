import type {ReactElement} from 'react';
import {
  type Disclosure,
  type MenuItem,
  MenuSheet,
  showToast,
  useDisclosure,
} from '../../../components/ui';
import type {WorkingCopy} from '../../../database/formDrafts/queries';
import {setFormArchived} from '../../../database/forms/writes';
import {MAX_LABEL_LENGTH} from '../../../forms/definitionLimits';
import {useExclusiveAction} from '../../../hooks/useExclusiveAction';
import {useSession} from '../../../session/hooks';
import type {Language} from '../../../types';
import {getFormName, useWording} from '../descriptions';
import {useCreateForm} from '../useCreateForm';
import {DeleteDraftDialog} from './DeleteDraftDialog';

interface Props {
  workingCopy: WorkingCopy;
  menu: Disclosure;
}

export function FormMenu({
  workingCopy: {draft, publication, changeCount},
  menu,
}: Props): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const session = useSession();
  const createForm = useCreateForm();
  const deleteDialog = useDisclosure();
  const {id: formId, templateKey, definition} = draft;
  const {form, isWaiting} = publication;
  const title = getFormName(wording, definition);

  const setArchived = useExclusiveAction(
    async (isArchived: boolean): Promise<void> => {
      await setFormArchived(session, formId, isArchived);
      showToast(
        isArchived
          ? {
              message: t('formBuilder.forms.archived'),
              onUndo: () => setArchived(false),
            }
          : {message: t('formBuilder.forms.restored')},
      );
    },
  );

  function duplicateForm(): void {
    const markAsCopy = (original: string, lng: Language): string =>
      original &&
      t('formBuilder.forms.copyTitle', {title: original, lng}).slice(
        0,
        MAX_LABEL_LENGTH,
      );
    const titles = {
      titleEn: markAsCopy(definition.titleEn, 'en'),
      titleEs: markAsCopy(definition.titleEs, 'es'),
    };
    createForm({templateKey, definition: {...definition, ...titles}});
  }

  const items: MenuItem[] = [
    {label: t('common.duplicate'), icon: 'copy', onPress: duplicateForm},
  ];
  if (form?.isArchived) {
    items.push({
      label: t('formBuilder.forms.restore'),
      icon: 'archiveRestore',
      onPress: () => setArchived(false),
    });
  } else if (form) {
    items.push({
      label: t('formBuilder.forms.archive'),
      description: t('formBuilder.forms.archiveDescription'),
      icon: 'archive',
      onPress: () => setArchived(true),
    });
  }
  if ((!form || changeCount > 0) && !isWaiting) {
    items.push({
      label: t('formBuilder.forms.deleteDraft'),
      icon: 'trash',
      isDestructive: true,
      onPress: deleteDialog.open,
    });
  }

  return (
    <>
      <MenuSheet
        isVisible={menu.isVisible}
        onClose={menu.close}
        title={title}
        items={items}
      />
      <DeleteDraftDialog formId={formId} title={title} dialog={deleteDialog} />
    </>
  );
}
