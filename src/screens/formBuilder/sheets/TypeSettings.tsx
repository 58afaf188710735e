import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  Row,
  SelectField,
  SwitchRow,
  Text,
} from '../../../components/ui';
import type {FieldLocation} from '../../../forms/referenceChecks';
import {NANOMETERS_PER_UNIT} from '../../../forms/units';
import type {
  CalculatedField,
  FormField,
  LengthUnit,
  NumberField,
} from '../../../types';
import {AmountField} from './AmountField';
import {BilingualField} from './BilingualField';
import {CalculationEditor} from './CalculationEditor';
import {OptionsEditor} from './OptionsEditor';

const LENGTH_UNITS = Object.keys(NANOMETERS_PER_UNIT) as LengthUnit[];

export interface FieldSectionProps {
  location: FieldLocation;
  onChange: (field: FormField) => void;
}

interface UnitProps {
  field: NumberField | CalculatedField;
  onChange: (field: FormField) => void;
}

function UnitFields({field, onChange}: UnitProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BilingualField
      label={t('formBuilder.field.unit')}
      english={field.unit}
      spanish={field.unitEs}
      onChange={(english, spanish) =>
        onChange({...field, unit: english || null, unitEs: spanish || null})
      }
    />
  );
}

/** The settings that only one answer type has. */
export function TypeSettings({
  location,
  onChange,
}: FieldSectionProps): ReactElement | null {
  const {t} = useTranslation();
  const {field} = location;
  switch (field.type) {
    case 'choice':
    case 'multipleChoice':
      return (
        <OptionsEditor
          options={field.options}
          onChange={options => onChange({...field, options})}
        />
      );
    case 'measure':
      return (
        <SelectField
          label={t('formBuilder.field.lengthUnit')}
          options={LENGTH_UNITS.map(value => ({
            value,
            label: t(`formBuilder.field.lengthUnits.${value}`),
          }))}
          value={field.unit}
          onChange={unit => onChange({...field, unit})}
        />
      );
    case 'number':
      return (
        <>
          <UnitFields field={field} onChange={onChange} />
          <Row align="flex-start">
            {(['min', 'max'] as const).map(bound => (
              <Column key={bound} isFlexible>
                <AmountField
                  label={t(`formBuilder.field.${bound}`)}
                  initialValue={field[bound]}
                  onChange={value => onChange({...field, [bound]: value})}
                  onClear={() => onChange({...field, [bound]: null})}
                />
              </Column>
            ))}
          </Row>
          <SwitchRow
            title={t('formBuilder.field.isInteger')}
            value={Boolean(field.isInteger)}
            onChange={isInteger => onChange({...field, isInteger})}
          />
        </>
      );
    case 'calculated':
      return (
        <>
          <CalculationEditor
            calculation={field.calculation}
            location={location}
            onChange={calculation => onChange({...field, calculation})}
          />
          <UnitFields field={field} onChange={onChange} />
          <Text variant="caption">
            {t('formBuilder.field.calculatedUnitHint')}
          </Text>
        </>
      );
    default:
      return null;
  }
}
