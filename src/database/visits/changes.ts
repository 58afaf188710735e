import type {VisitChange, VisitContent} from '../../types';
import {isSameJson} from '../syncedRecords/edits';

/** The part of a visit, a submission or a draft that an edit can change. */
export interface EditableVisit {
  customerId: string | null;
  siteId: string | null;
  workOrder: string | null;
  voidReason?: string | null;
  content: VisitContent;
}

function getTargetKey({kind, key}: VisitChange): string {
  return `${kind}/${key}`;
}

function indexByTarget(changes: VisitChange[]): Map<string, VisitChange> {
  return new Map(changes.map(change => [getTargetKey(change), change]));
}

function isBlank({value}: VisitChange): boolean {
  return (
    value === null ||
    value === '' ||
    (Array.isArray(value) && value.length === 0)
  );
}

/** Describes `visit` as the changes that would build it from nothing. */
function listValues({content, ...header}: EditableVisit): VisitChange[] {
  const values: VisitChange[] = [
    {kind: 'reference', key: 'customerId', value: header.customerId},
    {kind: 'reference', key: 'siteId', value: header.siteId},
    {kind: 'header', key: 'workOrder', value: header.workOrder},
    {kind: 'header', key: 'voidReason', value: header.voidReason ?? null},
  ];
  for (const value of content.instances) {
    values.push({kind: 'instance', key: value.id, value});
  }
  for (const [key, {value = null, note = null}] of Object.entries(
    content.answers,
  )) {
    values.push({kind: 'value', key, value}, {kind: 'note', key, value: note});
  }
  for (const value of content.photos) {
    values.push({kind: 'photo', key: value.id, value});
  }
  for (const value of content.attachments) {
    values.push({kind: 'attachment', key: value.id, value});
  }
  return values.filter(change => !isBlank(change));
}

/** Pairs the old and the new value of each target that differs between two states. */
export function compareVisits(
  oldVisit: EditableVisit,
  newVisit: EditableVisit,
): {before: VisitChange; after: VisitChange}[] {
  const oldValues = indexByTarget(listValues(oldVisit));
  const newValues = indexByTarget(listValues(newVisit));
  return [...new Map([...oldValues, ...newValues])]
    .map(([targetKey, change]) => ({
      before: oldValues.get(targetKey) ?? {...change, value: null},
      after: newValues.get(targetKey) ?? {...change, value: null},
    }))
    .filter(({before, after}) => !isSameJson(before.value, after.value));
}

/** Returns the changes that turn `oldVisit` into `newVisit`. */
export function diffVisits(
  oldVisit: EditableVisit,
  newVisit: EditableVisit,
): VisitChange[] {
  return compareVisits(oldVisit, newVisit).map(({after}) => after);
}

/** Keeps the last change of each target. */
export function mergeVisitChanges(
  earlier: VisitChange[],
  later: VisitChange[],
): VisitChange[] {
  return [...indexByTarget([...earlier, ...later]).values()];
}

function setItem<Item extends {id: string}>(
  items: Item[],
  {key, value}: {key: string; value: Item | null},
): Item[] {
  if (!value) {
    return items.filter(item => item.id !== key);
  }
  return items.some(item => item.id === key)
    ? items.map(item => (item.id === key ? value : item))
    : [...items, value];
}

export function applyVisitChanges<Visit extends EditableVisit>(
  visit: Visit,
  changes: VisitChange[],
): Visit {
  const header: Partial<EditableVisit> = {};
  const content = {...visit.content, answers: {...visit.content.answers}};
  for (const change of changes) {
    switch (change.kind) {
      case 'reference':
      case 'header':
        header[change.key] = change.value;
        break;
      case 'value':
      case 'note':
        content.answers[change.key] = {
          ...content.answers[change.key],
          [change.kind]: change.value,
        };
        break;
      case 'instance':
        content.instances = setItem(content.instances, change);
        break;
      case 'photo':
        content.photos = setItem(content.photos, change);
        break;
      case 'attachment':
        content.attachments = setItem(content.attachments, change);
        break;
    }
  }
  const lastInstanceNumbers = {...content.lastInstanceNumbers};
  for (const {stepId, number} of content.instances) {
    lastInstanceNumbers[stepId] = Math.max(
      lastInstanceNumbers[stepId] ?? 0,
      number,
    );
  }
  return {...visit, ...header, content: {...content, lastInstanceNumbers}};
}
