import type {ReactElement} from 'react';
import {
  Button,
  List,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import {observeTemplates} from '../../database/templates/queries';
import {createBlankDefinition} from '../../forms/editing/elements';
import {getFormDescription, getFormTitle} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {useSession, useSyncStatus} from '../../session/hooks';
import {useWording} from './descriptions';
import {useCreateForm} from './useCreateForm';

export function TemplateGalleryScreen({
  navigation,
}: RootScreenProps<'TemplateGallery'>): ReactElement {
  const {t, language} = useWording();
  const session = useSession();
  const templates = useLiveQuery(observeTemplates);
  const {isSyncing} = useSyncStatus();
  const createForm = useCreateForm();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('formBuilder.gallery.title')}
          subtitle={t('formBuilder.gallery.subtitle')}
        />
      }
      footer={
        <>
          <Button
            isFlexible
            variant="secondary"
            icon="plus"
            label={t('formBuilder.gallery.blankForm')}
            onPress={() =>
              createForm({
                templateKey: null,
                definition: createBlankDefinition(),
              })
            }
          />
          <Button
            isFlexible
            variant="secondary"
            icon="fileSpreadsheet"
            label={t('formBuilder.gallery.import')}
            onPress={() => navigation.navigate('ImportChecklist')}
          />
        </>
      }>
      <List
        items={isSyncing && templates?.length === 0 ? undefined : templates}
        keyExtractor={({key}) => key}
        renderItem={({item: {key, definition}}) => (
          <RowGroup>
            <ListRow
              icon={definition.icon}
              tone={definition.tone}
              title={getFormTitle(definition, language)}
              subtitle={getFormDescription(definition, language)}
              onPress={() =>
                navigation.navigate('TemplatePreview', {templateKey: key})
              }
            />
          </RowGroup>
        )}
        emptyState={{
          icon: 'cloudOff',
          tone: 'amber',
          title: t('formBuilder.gallery.emptyTitle'),
          message: t('formBuilder.gallery.emptyMessage'),
          action: {
            label: t('common.retry'),
            onPress: () => session.requestSync(),
          },
        }}
      />
    </Screen>
  );
}
