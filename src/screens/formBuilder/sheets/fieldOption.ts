import type {Option} from '../../../components/ui';
import type {FieldLocation} from '../../../forms/referenceChecks';
import {getFieldName, getStepName, type Wording} from '../descriptions';
import {FIELD_TYPE_TILES} from '../fieldTypes';

export function buildFieldOption(
  wording: Wording,
  {field, step}: FieldLocation,
): Option<string> {
  return {
    ...FIELD_TYPE_TILES[field.type],
    value: field.id,
    label: getFieldName(wording, field),
    description: getStepName(wording, step),
  };
}
