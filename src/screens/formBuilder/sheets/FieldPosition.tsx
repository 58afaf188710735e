import type {ReactElement} from 'react';
import {SelectField} from '../../../components/ui';
import {joinLabels} from '../../../forms/labels';
import type {FieldLocation} from '../../../forms/referenceChecks';
import {selectDefinition} from '../../../redux/formEditor/selectors';
import {useAppSelector} from '../../../redux/hooks';
import {getStepName, useWording} from '../descriptions';
import {useMoveToStep} from '../editor/fieldActions';
import {useEdit} from '../editor/hooks';
import {PositionRow} from './PositionRow';

interface Props {
  location: FieldLocation;
}

export function FieldPosition({location: {field, step}}: Props): ReactElement {
  const wording = useWording();
  const edit = useEdit();
  const moveToStep = useMoveToStep();
  const {steps} = useAppSelector(selectDefinition);
  return (
    <>
      {steps.length > 1 && (
        <SelectField
          label={wording.t('formBuilder.field.step')}
          options={steps.map((option, index) => ({
            value: option.id,
            label: joinLabels(String(index + 1), getStepName(wording, option)),
          }))}
          value={step.id}
          onChange={stepId => moveToStep(field.id, stepId)}
        />
      )}
      <PositionRow
        subject="field"
        index={step.fields.indexOf(field)}
        siblingCount={step.fields.length}
        onMove={index =>
          edit({kind: 'moveField', fieldId: field.id, stepId: step.id, index})
        }
      />
    </>
  );
}
