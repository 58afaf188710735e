import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {showToast, useErrorToast} from '../../../components/ui';
import {saveFormDraft} from '../../../database/formDrafts/writes';
import {countFields} from '../../../forms/definitionChecks';
import {MAX_FIELD_COUNT, MAX_STEP_COUNT} from '../../../forms/definitionLimits';
import type {DefinitionEdit} from '../../../forms/editing/edits';
import {
  selectChanges,
  selectDefinition,
  selectEditor,
  selectPublication,
  selectQuantities,
  selectReferences,
} from '../../../redux/formEditor/selectors';
import {definitionEdited, editUndone} from '../../../redux/formEditor/slice';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../redux/hooks';
import {useSession} from '../../../session/hooks';
import {describeError, type RuleSubject, type Wording} from '../descriptions';

export function useEdit(): (edit: DefinitionEdit) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    edit => {
      dispatch(definitionEdited(edit));
    },
    [dispatch],
  );
}

/** Returns a function that applies an edit and offers Undo in a toast. */
export function useEditWithUndo(): (
  edit: DefinitionEdit,
  message: string,
) => void {
  const session = useSession();
  const store = useAppStore();
  const showError = useErrorToast();
  return (edit, message) => {
    store.dispatch(definitionEdited(edit));
    const editedDefinition = selectDefinition(store.getState());
    function undoEdit(): void {
      // After a later edit, the undo history no longer ends with this one.
      if (selectDefinition(store.getState()) === editedDefinition) {
        store.dispatch(editUndone());
        // The toast can outlive the editor and its autosave.
        saveFormDraft(session, selectEditor(store.getState()).draft).catch(
          showError,
        );
      }
    }
    showToast({message, onUndo: undoEdit});
  };
}

/** Returns a function that tells whether more elements fit in the form, and shows why not. */
export function useCapacityCheck(): (
  stepCount: number,
  fieldCount: number,
) => boolean {
  const {t} = useTranslation();
  const store = useAppStore();
  return (stepCount, fieldCount) => {
    const definition = selectDefinition(store.getState());
    const code =
      (definition.steps.length + stepCount > MAX_STEP_COUNT &&
        'tooManySteps') ||
      (countFields(definition) + fieldCount > MAX_FIELD_COUNT &&
        'tooManyFields');
    if (code) {
      showToast({message: describeError(t, {code}), tone: 'error'});
    }
    return !code;
  };
}

/** Like `useWording`, but gives labels in the language that the editor's tabs select. */
export function useOutlineWording(): Wording {
  const {t} = useTranslation();
  return {t, language: useAppSelector(state => selectEditor(state).language)};
}

/** Returns undefined when the draft has no field `fieldId`. */
export function useRuleSubject(fieldId = ''): RuleSubject | undefined {
  const field = useAppSelector(
    state => selectReferences(state).fields.get(fieldId)?.field,
  );
  const quantity = useAppSelector(
    state => selectQuantities(state).get(fieldId),
    shallowEqual,
  );
  return field && {field, quantity};
}

/** Returns the label of a disabled Publish button, or null when there is something to publish. */
export function usePublishBlocker(): string | null {
  const {t} = useTranslation();
  const {isWaiting, baseVersion} = useAppSelector(selectPublication);
  const hasChanges = useAppSelector(state => selectChanges(state).length > 0);
  // A second version queued behind a refused one could overwrite another admin's work.
  if (isWaiting) {
    return t('common.waitingToSend');
  }
  return baseVersion && !hasChanges ? t('formBuilder.publish.noChanges') : null;
}
