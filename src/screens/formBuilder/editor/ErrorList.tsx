import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow, RowGroup, SectionHeader} from '../../../components/ui';
import type {DefinitionError} from '../../../forms/definitionChecks';
import {
  selectDefinition,
  selectErrors,
  selectReferences,
} from '../../../redux/formEditor/selectors';
import {sheetOpened} from '../../../redux/formEditor/slice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  describeError,
  getFieldName,
  getFormName,
  getStepName,
  useWording,
} from '../descriptions';

/** Fixing one error reveals the next, and one deletion can cause hundreds. */
const MAX_LISTED_ERROR_COUNT = 30;

/** The errors that stop Publish. Each opens the sheet in which it is fixed. */
export function ErrorList(): ReactElement | null {
  const wording = useWording();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const definition = useAppSelector(selectDefinition);
  const errors = useAppSelector(selectErrors);
  const references = useAppSelector(selectReferences);
  if (errors.length === 0) {
    return null;
  }

  function getCauseName({stepId = '', fieldId = ''}: DefinitionError): string {
    const field = references.fields.get(fieldId)?.field;
    const step = references.steps.get(stepId)?.step;
    if (field) {
      return getFieldName(wording, field);
    }
    return step ? getStepName(wording, step) : getFormName(wording, definition);
  }

  function openCause({code, stepId, fieldId}: DefinitionError): void {
    if (fieldId) {
      dispatch(sheetOpened({kind: 'field', elementId: fieldId}));
    } else if (stepId) {
      dispatch(sheetOpened({kind: 'step', elementId: stepId}));
    } else if (code === 'missingTitle') {
      dispatch(sheetOpened({kind: 'form'}));
    } else {
      navigation.goBack();
    }
  }

  return (
    <>
      <SectionHeader title={wording.t('formBuilder.publish.fixFirst')} />
      <RowGroup>
        {errors.slice(0, MAX_LISTED_ERROR_COUNT).map((error, index) => (
          <ListRow
            key={index}
            icon="circleAlert"
            tone="red"
            title={getCauseName(error)}
            subtitle={describeError(wording.t, error)}
            onPress={() => openCause(error)}
          />
        ))}
      </RowGroup>
    </>
  );
}
