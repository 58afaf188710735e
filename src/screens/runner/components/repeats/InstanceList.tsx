import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {List, ListRow, RowGroup} from '../../../../components/ui';
import {getItemLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import type {VisitPhoto} from '../../../../types';
import type {InstanceActions} from '../../hooks/useInstanceActions';
import type {StepStatus} from '../../progress';
import {InstanceRow} from './InstanceRow';

interface Props {
  header: ReactNode;
  stepStatus: StepStatus;
  photos: VisitPhoto[];
  actions: InstanceActions;
  onOpen: (instanceId: string) => void;
}

export function InstanceList({
  header,
  stepStatus,
  photos,
  actions,
  onOpen,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {step, sections, missingInstanceCount} = stepStatus;
  const itemLabel = step.repeat ? getItemLabel(step.repeat, language) : '';
  const photoField = step.fields.find(
    field => field.type === 'photos' && !field.visibleWhen,
  );
  return (
    <List
      items={sections}
      keyExtractor={section => section.instance?.id ?? step.id}
      header={
        <>
          {header}
          {photoField && (
            <RowGroup>
              <ListRow
                icon="camera"
                title={t('runner.repeat.walkAndShoot')}
                subtitle={t('runner.repeat.walkAndShootHint')}
                onPress={() => actions.photographItems(step, photoField.id)}
              />
            </RowGroup>
          )}
        </>
      }
      renderItem={({item: section, item: {instance}}) =>
        instance && (
          <InstanceRow
            section={section}
            number={instance.number}
            photo={photos.find(photo => photo.instanceId === instance.id)}
            onPress={() => onOpen(instance.id)}
          />
        )
      }
      emptyState={{
        icon: 'listChecks',
        title: t('runner.repeat.emptyTitle'),
        message:
          missingInstanceCount === 0
            ? t('runner.repeat.emptyOptional')
            : undefined,
        action: {
          icon: 'plus',
          label: t('runner.repeat.add', {item: itemLabel.toLowerCase()}),
          onPress: () => actions.addItem(step),
        },
      }}
    />
  );
}
