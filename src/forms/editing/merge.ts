import type {FormDefinition, FormField, FormStep} from '../../types';
import {
  findMovedIds,
  indexById,
  isSameValue,
  listChangedKeys,
} from './comparison';
import {changeFieldType} from './elements';

/** The common ancestor, this admin's draft, and the version that another admin published. */
interface Sides<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

interface FieldEntry {
  id: string;
  stepId: string;
  field: FormField;
}

function mapSides<Value, Result>(
  {base, local, remote}: Sides<Value>,
  mapValue: (value: Value) => Result,
): Sides<Result> {
  return {
    base: mapValue(base),
    local: mapValue(local),
    remote: mapValue(remote),
  };
}

function mergeProperties<Item extends object>({
  base,
  local,
  remote,
}: Sides<Item>): Item {
  const localChanges = listChangedKeys(base, local).map(key => [
    key,
    local[key as keyof Item],
  ]);
  return {...remote, ...Object.fromEntries(localChanges)};
}

/** Takes the order of the side that reordered, and puts each other id after its predecessor. */
function mergeOrder({base, local, remote}: Sides<{id: string}[]>): string[] {
  const isReordered = findMovedIds(base, local).size > 0;
  const ids = (isReordered ? local : remote).map(({id}) => id);
  let nextIndex = 0;
  for (const {id} of isReordered ? remote : local) {
    if (!ids.includes(id)) {
      ids.splice(nextIndex, 0, id);
    }
    nextIndex = ids.indexOf(id) + 1;
  }
  return ids;
}

/** A deletion applies only if the other side left the item unchanged. */
function mergeItems<Item extends {id: string}>(
  sides: Sides<Item[]>,
  mergeItem: (item: Sides<Item>) => Item = mergeProperties,
): Item[] {
  const itemsById = mapSides(sides, indexById);
  return mergeOrder(sides).flatMap(id => {
    const {base, local, remote} = mapSides(itemsById, items => items.get(id));
    if (local && remote) {
      return [base ? mergeItem({base, local, remote}) : local];
    }
    const remaining = local ?? remote;
    return remaining && !isSameValue(base, remaining) ? [remaining] : [];
  });
}

function mergeField(sides: Sides<FormField>): FormField {
  // Properties of two types must not mix, so every side takes the merged type first.
  const {type} = mergeProperties(sides);
  const converted = mapSides(sides, side => changeFieldType(side, type));
  const field = mergeProperties(converted);
  const options = mapSides(converted, side =>
    'options' in side ? side.options : [],
  );
  return 'options' in field ? {...field, options: mergeItems(options)} : field;
}

function listFieldEntries({steps}: FormDefinition): FieldEntry[] {
  return steps.flatMap(step =>
    step.fields.map(field => ({id: field.id, stepId: step.id, field})),
  );
}

/** Returns a definition with both sides' changes. Where both changed one property, `local` wins. */
export function mergeDefinitions(sides: Sides<FormDefinition>): FormDefinition {
  const entries = indexById(
    mergeItems(mapSides(sides, listFieldEntries), entry => ({
      ...mergeProperties(entry),
      field: mergeField(mapSides(entry, ({field}) => field)),
    })),
  );

  function collectFields(step: FormStep): FormStep {
    const fieldLists = mapSides(
      sides,
      ({steps}) => steps.find(({id}) => id === step.id)?.fields ?? [],
    );
    const fields = mergeOrder(fieldLists).flatMap(id => {
      const entry = entries.get(id);
      return entry?.stepId === step.id ? [entry.field] : [];
    });
    return {...step, fields};
  }

  return {
    ...mergeProperties(sides),
    steps: mergeItems(mapSides(sides, ({steps}) => steps)).map(collectFields),
  };
}
