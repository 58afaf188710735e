import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  MenuButton,
  type MenuItem,
  ScreenHeader,
  useDisclosure,
} from '../../../components/ui';
import {joinLabels} from '../../../forms/labels';
import {
  selectChanges,
  selectDefinition,
  selectEditor,
  selectPublication,
} from '../../../redux/formEditor/selectors';
import {sheetOpened} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {DeleteDraftDialog} from '../components/DeleteDraftDialog';
import {getFormName} from '../descriptions';
import {useOutlineWording} from './hooks';

export function EditorHeader(): ReactElement {
  const wording = useOutlineWording();
  const {t} = wording;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deleteDialog = useDisclosure();
  const formId = useAppSelector(state => selectEditor(state).draft.id);
  const title = useAppSelector(state =>
    getFormName(wording, selectDefinition(state)),
  );
  const changeCount = useAppSelector(state => selectChanges(state).length);
  const {baseVersion, isWaiting} = useAppSelector(selectPublication);
  const subtitle = joinLabels(
    baseVersion
      ? t('formBuilder.version', {version: baseVersion.version})
      : t('formBuilder.draft'),
    changeCount > 0 && t('formBuilder.changeCount', {count: changeCount}),
  );

  const items: MenuItem[] = [
    {
      label: t('formBuilder.settings.title'),
      icon: 'settings',
      onPress: () => dispatch(sheetOpened({kind: 'form'})),
    },
    {
      label: t('formBuilder.translations.title'),
      icon: 'languages',
      onPress: () => navigation.navigate('FormTranslations'),
    },
  ];
  if (baseVersion) {
    items.push({
      label: t('formBuilder.versions.title'),
      icon: 'history',
      onPress: () => navigation.navigate('FormVersions'),
    });
  }
  if ((!baseVersion || changeCount > 0) && !isWaiting) {
    items.push({
      label: t('formBuilder.forms.deleteDraft'),
      icon: 'trash',
      isDestructive: true,
      onPress: deleteDialog.open,
    });
  }

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        right={<MenuButton title={title} items={items} />}
      />
      <DeleteDraftDialog
        formId={formId}
        title={title}
        dialog={deleteDialog}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
