import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {showToast} from '../../../components/ui';
import type {VisitDraft} from '../../../database/drafts/table';
import {formatNumber} from '../../../forms/formatNumber';
import {
  addInstance,
  canAddInstance,
  duplicateInstance,
  isInstanceBlank,
  listInstances,
  MAX_INSTANCE_COUNT,
  removeInstance,
  restoreInstance,
} from '../../../forms/instances';
import {formatInstanceNumber} from '../../../forms/summary';
import {useLanguage} from '../../../i18n';
import type {FormStep, RepeatInstance, VisitContent} from '../../../types';
import {useRunnerActions} from '../RunnerContext';
import type {PageNavigation} from './usePageNavigation';

export interface InstanceActions {
  addItem: (step: FormStep) => void;
  /** Opens the camera on a blank instance's field `fieldId`. */
  photographItems: (step: FormStep, fieldId: string) => void;
  duplicateItem: (step: FormStep, instance: RepeatInstance) => void;
  deleteItem: (step: FormStep, instance: RepeatInstance) => void;
}

export function useInstanceActions(
  draft: VisitDraft,
  openInstance: PageNavigation['openInstance'],
): InstanceActions {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const {saveChange} = useRunnerActions();

  /** Returns the id of the new instance, or null at the limit. */
  function openNewInstance(
    step: FormStep,
    extendContent: (content: VisitContent, instanceId: string) => VisitContent,
  ): string | null {
    if (!canAddInstance(draft.content)) {
      const limit = formatNumber(MAX_INSTANCE_COUNT);
      showToast({
        message: t('runner.repeat.limitReached', {limit}),
        tone: 'error',
      });
      return null;
    }
    const instanceId = createUuid();
    openInstance(step.id, instanceId, ({content}) => ({
      content: extendContent(content, instanceId),
    }));
    return instanceId;
  }

  function addItem(step: FormStep): string | null {
    return openNewInstance(step, (content, id) =>
      addInstance(content, step, id),
    );
  }

  /** A required repeat starts with a blank instance, which would block Next if it were skipped. */
  function openBlankInstance(step: FormStep): string | null {
    const [first, second] = listInstances(draft.content, step.id);
    if (first && !second && isInstanceBlank(draft.content, first.id)) {
      openInstance(step.id, first.id);
      return first.id;
    }
    return addItem(step);
  }

  function photographItems(step: FormStep, fieldId: string): void {
    const instanceId = openBlankInstance(step);
    if (instanceId) {
      navigation.navigate('Camera', {draftId: draft.id, fieldId, instanceId});
    }
  }

  function duplicateItem(step: FormStep, instance: RepeatInstance): void {
    const instanceId = openNewInstance(step, (content, id) =>
      duplicateInstance(content, step, instance.id, id),
    );
    if (instanceId) {
      const title = formatInstanceNumber({step, instance}, language);
      showToast({message: t('runner.repeat.duplicated', {title})});
    }
  }

  function deleteItem(step: FormStep, instance: RepeatInstance): void {
    let previousContent = draft.content;
    openInstance(step.id, null, ({content}) => {
      previousContent = content;
      return {content: removeInstance(content, instance.id)};
    });
    const title = formatInstanceNumber({step, instance}, language);
    showToast({
      message: t('runner.repeat.deleted', {title}),
      onUndo: () =>
        saveChange(({content}) => ({
          content: restoreInstance(content, previousContent, instance.id),
        })),
    });
  }

  return {addItem, photographItems, duplicateItem, deleteItem};
}
