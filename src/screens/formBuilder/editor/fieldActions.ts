import {MAX_FIELD_COUNT} from '../../../forms/definitionLimits';
import {createField} from '../../../forms/editing/elements';
import {selectDefinition} from '../../../redux/formEditor/selectors';
import {
  definitionEdited,
  sheetOpened,
  stepExpanded,
} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppStore} from '../../../redux/hooks';
import {useCapacityCheck} from './hooks';

export function useAddField(stepId: string): () => void {
  const dispatch = useAppDispatch();
  const hasCapacity = useCapacityCheck();
  return () => {
    if (hasCapacity(0, 1)) {
      const field = createField();
      dispatch(
        definitionEdited({
          kind: 'insertField',
          field,
          stepId,
          index: MAX_FIELD_COUNT,
        }),
      );
      dispatch(
        sheetOpened({
          kind: 'field',
          elementId: field.id,
          isNew: true,
          isChoosingType: true,
        }),
      );
    }
  };
}

/** The question lands at the near end of its new step, which keeps the most rules in order. */
export function useMoveToStep(): (fieldId: string, stepId: string) => void {
  const store = useAppStore();
  return (fieldId, stepId) => {
    const {steps} = selectDefinition(store.getState());
    const sourceIndex = steps.findIndex(({fields}) =>
      fields.some(({id}) => id === fieldId),
    );
    const targetIndex = steps.findIndex(({id}) => id === stepId);
    if (targetIndex !== sourceIndex) {
      const index = targetIndex > sourceIndex ? 0 : MAX_FIELD_COUNT;
      store.dispatch(
        definitionEdited({kind: 'moveField', fieldId, stepId, index}),
      );
      store.dispatch(stepExpanded(stepId));
    }
  };
}
