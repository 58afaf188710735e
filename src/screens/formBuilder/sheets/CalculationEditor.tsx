import type {ReactElement} from 'react';
import {Banner, SelectField} from '../../../components/ui';
import {formatNumber} from '../../../forms/formatNumber';
import {
  type FieldLocation,
  isAggregate,
  OPERAND_COUNTS,
} from '../../../forms/referenceChecks';
import {
  selectDefinition,
  selectReferences,
} from '../../../redux/formEditor/selectors';
import {useAppSelector} from '../../../redux/hooks';
import type {Calculation, CalculationOperator} from '../../../types';
import {getFieldName, getStepName, useWording} from '../descriptions';
import {ConditionRow} from './ConditionRow';
import {OperandFields} from './OperandFields';

const OPERAND_SEPARATORS: Record<CalculationOperator, string> = {
  product: ' × ',
  sum: ' + ',
  difference: ' − ',
  repeatSum: '',
  repeatCount: '',
  addPercent: ' + ',
  divideRoundUp: ' ÷ ',
  perimeter: ' + ',
  min: ', ',
};

const OPERATORS = Object.keys(OPERAND_SEPARATORS) as CalculationOperator[];

interface Props {
  calculation: Calculation;
  location: FieldLocation;
  onChange: (calculation: Calculation) => void;
}

export function CalculationEditor({
  calculation,
  location: {step, position},
  onChange,
}: Props): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const references = useAppSelector(selectReferences);
  const {steps} = useAppSelector(selectDefinition);
  const {operator, operands, stepId, subtractWhen} = calculation;
  const earlierRepeats = steps
    .slice(0, steps.indexOf(step))
    .filter(({repeat}) => repeat);
  const operandStep = isAggregate(operator)
    ? earlierRepeats.find(({id}) => id === stepId)
    : step;

  function changeOperator(newOperator: CalculationOperator): void {
    if (isAggregate(newOperator) === isAggregate(operator)) {
      onChange({
        ...calculation,
        operator: newOperator,
        operands: operands.slice(0, OPERAND_COUNTS[newOperator].max),
      });
    } else {
      const nearestRepeat = earlierRepeats[earlierRepeats.length - 1];
      onChange({
        operator: newOperator,
        operands: [],
        stepId: isAggregate(newOperator) ? nearestRepeat?.id : null,
        subtractWhen,
      });
    }
  }

  function describeOperand(operand: string | number): string {
    const field =
      typeof operand === 'string' && references.fields.get(operand)?.field;
    return field
      ? `“${getFieldName(wording, field)}”`
      : formatNumber(Number(operand));
  }

  return (
    <>
      <SelectField
        label={t('formBuilder.calculation.operator')}
        options={OPERATORS.map(value => ({
          value,
          label: t(`formBuilder.calculation.operators.${value}`),
        }))}
        value={operator}
        onChange={changeOperator}
      />
      {isAggregate(operator) && (
        <SelectField
          label={t('formBuilder.calculation.step')}
          error={
            earlierRepeats.length === 0
              ? t('formBuilder.calculation.noRepeats')
              : undefined
          }
          options={earlierRepeats.map(repeat => ({
            value: repeat.id,
            label: getStepName(wording, repeat),
          }))}
          value={stepId}
          onChange={id =>
            id !== stepId &&
            onChange({operator, operands: [], stepId: id, subtractWhen})
          }
        />
      )}
      {operandStep && (
        <OperandFields
          calculation={calculation}
          step={operandStep}
          position={position}
          onChange={newOperands =>
            onChange({...calculation, operands: newOperands})
          }
        />
      )}
      {operandStep &&
        !references.checkCalculation(calculation, step, position) && (
          <Banner
            tone="violet"
            icon="calculator"
            message={t(`formBuilder.calculation.sentences.${operator}`, {
              operands: operands
                .map(describeOperand)
                .join(OPERAND_SEPARATORS[operator]),
              step: getStepName(wording, operandStep),
            })}
          />
        )}
      {isAggregate(operator) && (
        <ConditionRow
          title={t('formBuilder.calculation.where')}
          emptyText={t('formBuilder.calculation.whereAlways')}
          condition={calculation.where}
          position={position}
          onChange={where => onChange({...calculation, where})}
        />
      )}
      {(step.repeat || subtractWhen) && (
        <ConditionRow
          title={t('formBuilder.calculation.subtractWhen')}
          emptyText={t('formBuilder.calculation.subtractNever')}
          condition={subtractWhen}
          position={position}
          onChange={condition =>
            onChange({...calculation, subtractWhen: condition})
          }
        />
      )}
    </>
  );
}
