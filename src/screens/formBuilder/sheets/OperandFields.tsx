import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {
  Column,
  IconButton,
  type Option,
  Row,
  SelectField,
} from '../../../components/ui';
import {
  isAggregate,
  isNumericField,
  OPERAND_COUNTS,
} from '../../../forms/referenceChecks';
import {selectReferences} from '../../../redux/formEditor/selectors';
import {useAppSelector} from '../../../redux/hooks';
import type {Calculation, CalculationOperator, FormStep} from '../../../types';
import {useWording} from '../descriptions';
import {AmountField} from './AmountField';
import {buildFieldOption} from './fieldOption';

/** No element id has a space. */
const CONSTANT_OPTION = 'fixed number';

const OPERAND_NAMES = {
  perimeter: ['length', 'width'],
  addPercent: ['amount', 'percent'],
  divideRoundUp: ['amount', 'size'],
  repeatSum: ['summand'],
} as const;

interface Props {
  calculation: Calculation;
  /** The step for whose instances the operands are read. */
  step: FormStep;
  position: number;
  onChange: (operands: Calculation['operands']) => void;
}

function getOperandLabel(
  t: TFunction,
  operator: CalculationOperator,
  index: number,
): string {
  const name =
    operator in OPERAND_NAMES &&
    OPERAND_NAMES[operator as keyof typeof OPERAND_NAMES][index];
  return name
    ? t(`formBuilder.calculation.operandNames.${name}`)
    : t('formBuilder.calculation.operand', {number: index + 1});
}

/** One picker for each operand, and an empty one while the operator takes more. */
export function OperandFields({
  calculation: {operator, operands},
  step,
  position,
  onChange,
}: Props): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const references = useAppSelector(selectReferences);
  const fieldOptions = [...references.fields.values()]
    .filter(
      ({field}) =>
        isNumericField(field) &&
        !references.checkOperands(
          {operator, operands: [field.id]},
          step,
          position,
        ),
    )
    .reverse()
    .map(location => buildFieldOption(wording, location));
  const constantOption: Option<string> = {
    value: CONSTANT_OPTION,
    label: t('formBuilder.calculation.constant'),
    icon: 'pencil',
    tone: 'gray',
  };
  const slotCount = Math.min(operands.length + 1, OPERAND_COUNTS[operator].max);

  function replaceOperand(
    index: number,
    ...replacements: Calculation['operands']
  ): void {
    onChange([
      ...operands.slice(0, index),
      ...replacements,
      ...operands.slice(index + 1),
    ]);
  }

  function renderSlot(_: unknown, index: number): ReactElement {
    const operand = operands[index];
    const isConstant = typeof operand === 'number';
    const label = getOperandLabel(t, operator, index);
    return (
      <Column key={index} gap="sm">
        <Row gap="none" align="flex-end">
          <Column isFlexible>
            <SelectField
              label={label}
              options={
                isAggregate(operator)
                  ? fieldOptions
                  : [constantOption, ...fieldOptions]
              }
              value={isConstant ? CONSTANT_OPTION : operand}
              onChange={value =>
                replaceOperand(
                  index,
                  value === CONSTANT_OPTION
                    ? Number(isConstant ? operand : 1)
                    : value,
                )
              }
            />
          </Column>
          {operand !== undefined && (
            <IconButton
              variant="plain"
              icon="x"
              label={t('common.clearField', {label})}
              onPress={() => replaceOperand(index)}
            />
          )}
        </Row>
        {isConstant && (
          <AmountField
            key={operands.length}
            label={t('formBuilder.calculation.constantFor', {label})}
            isLabelHidden
            initialValue={operand}
            onChange={value => replaceOperand(index, value)}
          />
        )}
      </Column>
    );
  }

  return <>{Array.from({length: slotCount}, renderSlot)}</>;
}
