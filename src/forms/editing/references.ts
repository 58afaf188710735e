import type {Condition, FormDefinition, FormField, Rule} from '../../types';
import {getFieldQuantities, type QuantitiesByFieldId} from '../quantities';
import {NANOMETERS_PER_UNIT} from '../units';

/** Returns `field` with `mapCondition` applied to each of its conditions. */
export function mapConditions(
  field: FormField,
  mapCondition: (condition: Condition) => Condition,
): FormField {
  const visibleWhen = field.visibleWhen && mapCondition(field.visibleWhen);
  if (field.type !== 'calculated') {
    return {...field, visibleWhen};
  }
  const {where, subtractWhen} = field.calculation;
  const calculation = {
    ...field.calculation,
    where: where && mapCondition(where),
    subtractWhen: subtractWhen && mapCondition(subtractWhen),
  };
  return {...field, visibleWhen, calculation};
}

/** Returns the stored size of 1 in a rule on the field: nanometers for a length. */
function getLimitScale(
  quantities: QuantitiesByFieldId,
  fieldId: string,
): number {
  const quantity = quantities.get(fieldId);
  return quantity?.dimension === 1 ? NANOMETERS_PER_UNIT[quantity.unit] : 1;
}

function mapLimits(rule: Rule, mapLimit: (limit: number) => number): Rule {
  if (rule.op === 'notBetween') {
    return {...rule, min: mapLimit(rule.min), max: mapLimit(rule.max)};
  }
  return rule.op !== 'oneOf' && typeof rule.value === 'number'
    ? {...rule, value: mapLimit(rule.value)}
    : rule;
}

/**
 * Converts the rules on each field that an edit turned from a number into a
 * length or back. Otherwise "over 6" would come to mean 6 nanometers.
 */
export function rescaleLimits(
  previous: FormDefinition,
  edited: FormDefinition,
): FormDefinition {
  const previousQuantities = getFieldQuantities(previous);
  const quantities = getFieldQuantities(edited);
  const hasField = ({steps}: FormDefinition, fieldId: string): boolean =>
    steps.some(step => step.fields.some(({id}) => id === fieldId));
  const convertedIds = [
    ...previousQuantities.keys(),
    ...quantities.keys(),
  ].filter(
    id =>
      (getLimitScale(previousQuantities, id) === 1) !==
        (getLimitScale(quantities, id) === 1) &&
      hasField(previous, id) &&
      hasField(edited, id),
  );
  if (convertedIds.length === 0) {
    return edited;
  }

  function rescaleCondition({fieldId, rule}: Condition): Condition {
    const rescaleLimit = (limit: number): number => {
      const scale = getLimitScale(quantities, fieldId);
      return scale === 1
        ? limit / getLimitScale(previousQuantities, fieldId)
        : Math.round(limit * scale);
    };
    return {
      fieldId,
      rule: convertedIds.includes(fieldId)
        ? mapLimits(rule, rescaleLimit)
        : rule,
    };
  }

  const steps = edited.steps.map(step => ({
    ...step,
    visibleWhen: step.visibleWhen && rescaleCondition(step.visibleWhen),
    fields: step.fields.map(field => ({
      ...mapConditions(field, rescaleCondition),
      badWhen:
        field.badWhen &&
        rescaleCondition({fieldId: field.id, rule: field.badWhen}).rule,
    })),
  }));
  return {...edited, steps};
}
