import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, showToast} from '../../../components/ui';
import type {DefinitionEdit} from '../../../forms/editing/edits';
import {sheetClosed, sheetOpened} from '../../../redux/formEditor/slice';
import {useAppDispatch} from '../../../redux/hooks';
import {colors} from '../../../theme';
import {useEditWithUndo} from '../editor/hooks';

interface Props {
  subject: 'step' | 'field';
  deletion: DefinitionEdit;
  /** Inserts a copy and returns its id, or returns null when the form is full. */
  insertCopy: () => string | null;
}

/** Duplicate and Delete, in the header of a step's or a question's sheet. */
export function ElementActions({
  subject,
  deletion,
  insertCopy,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const editWithUndo = useEditWithUndo();

  function duplicateElement(): void {
    const elementId = insertCopy();
    if (elementId) {
      dispatch(sheetOpened({kind: subject, elementId}));
      showToast({message: t(`formBuilder.${subject}.duplicated`)});
    }
  }

  function deleteElement(): void {
    editWithUndo(deletion, t(`formBuilder.${subject}.deleted`));
    dispatch(sheetClosed());
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="copy"
        color={colors.textSecondary}
        label={t('common.duplicate')}
        onPress={duplicateElement}
      />
      <IconButton
        variant="plain"
        icon="trash"
        color={colors.danger}
        label={t(`formBuilder.${subject}.delete`)}
        onPress={deleteElement}
      />
    </>
  );
}
