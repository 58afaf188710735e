import type {ReactElement} from 'react';
import {
  Button,
  IconTile,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/ui';
import {observeTemplates} from '../../database/templates/queries';
import {getFormTitle} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {sizes} from '../../theme';
import {LoadingScreen} from './components/LoadingScreen';
import {StepOutline} from './components/StepOutline';
import {TryItButton} from './components/TryItButton';
import {summarizeSize, useWording} from './descriptions';
import {useCreateForm} from './useCreateForm';

export function TemplatePreviewScreen({
  route,
}: RootScreenProps<'TemplatePreview'>): ReactElement {
  const {t, language} = useWording();
  const {templateKey} = route.params;
  const createForm = useCreateForm();
  const definition = useLiveQuery(observeTemplates)?.find(
    ({key}) => key === templateKey,
  )?.definition;
  if (!definition) {
    return <LoadingScreen />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={getFormTitle(definition, language)}
          subtitle={summarizeSize(t, definition.steps)}
          right={
            <IconTile
              icon={definition.icon}
              tone={definition.tone}
              size={sizes.touch}
            />
          }
        />
      }
      footer={
        <>
          <TryItButton getDefinition={() => definition} />
          <Button
            isFlexible
            label={t('formBuilder.gallery.useTemplate')}
            onPress={() => createForm({templateKey, definition})}
          />
        </>
      }>
      <ScreenScrollView>
        <StepOutline definition={definition} />
      </ScreenScrollView>
    </Screen>
  );
}
