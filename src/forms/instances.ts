import type {FormField, FormStep, RepeatInstance, VisitContent} from '../types';
import {buildAnswerKey, parseAnswerKey} from './answerKeys';

/** The server's limit for all repeating steps of one visit together. */
export const MAX_INSTANCE_COUNT = 1000;

/** Returns the instances of one step in the order of their numbers. */
export function listInstances(
  content: VisitContent,
  stepId: string,
): RepeatInstance[] {
  return content.instances
    .filter(instance => instance.stepId === stepId)
    .sort((first, second) => first.number - second.number);
}

export function canAddInstance(content: VisitContent): boolean {
  return content.instances.length < MAX_INSTANCE_COUNT;
}

/** Appends an instance with the carry-over values of the last one. */
export function addInstance(
  content: VisitContent,
  step: FormStep,
  instanceId: string,
): VisitContent {
  const extended = appendBlankInstance(content, step.id, instanceId);
  return carryOverValues(extended, step, instanceId);
}

/** Fills an instance's blank carry-over fields from the instance before it. */
export function carryOverValues(
  content: VisitContent,
  step: FormStep,
  instanceId: string,
): VisitContent {
  const instances = listInstances(content, step.id);
  const previous =
    instances[instances.findIndex(({id}) => id === instanceId) - 1];
  const fields = step.fields.filter(field => field.copyFromPreviousInstance);
  return previous
    ? copyValues(content, fields, previous.id, instanceId)
    : content;
}

/** Appends an instance with the values of `sourceId`, without its notes and media. */
export function duplicateInstance(
  content: VisitContent,
  step: FormStep,
  sourceId: string,
  instanceId: string,
): VisitContent {
  const extended = appendBlankInstance(content, step.id, instanceId);
  return copyValues(extended, step.fields, sourceId, instanceId);
}

/** Appends an instance under a number that the step has never used. */
export function appendBlankInstance(
  content: VisitContent,
  stepId: string,
  instanceId: string,
): VisitContent {
  const number =
    Math.max(
      content.lastInstanceNumbers[stepId] ?? 0,
      listInstances(content, stepId).at(-1)?.number ?? 0,
    ) + 1;
  return {
    ...content,
    instances: [...content.instances, {id: instanceId, stepId, number}],
    lastInstanceNumbers: {...content.lastInstanceNumbers, [stepId]: number},
  };
}

export function isInstanceBlank(
  content: VisitContent,
  instanceId: string,
): boolean {
  const {answers, photos, attachments} = filterByInstance(
    content,
    id => id === instanceId,
  );
  return Object.keys(answers).length + photos.length + attachments.length === 0;
}

/** Removes an instance with its answers, photos and attachments. */
export function removeInstance(
  content: VisitContent,
  instanceId: string,
): VisitContent {
  return filterByInstance(content, id => id !== instanceId);
}

/** Undoes `removeInstance`, given the content from before the removal. */
export function restoreInstance(
  content: VisitContent,
  previousContent: VisitContent,
  instanceId: string,
): VisitContent {
  const others = removeInstance(content, instanceId);
  const restored = filterByInstance(previousContent, id => id === instanceId);
  return {
    ...others,
    answers: {...others.answers, ...restored.answers},
    instances: [...others.instances, ...restored.instances],
    photos: [...others.photos, ...restored.photos],
    attachments: [...others.attachments, ...restored.attachments],
  };
}

function filterByInstance(
  content: VisitContent,
  isKept: (instanceId: string | null) => boolean,
): VisitContent {
  return {
    ...content,
    answers: Object.fromEntries(
      Object.entries(content.answers).filter(([key]) =>
        isKept(parseAnswerKey(key).instanceId),
      ),
    ),
    instances: content.instances.filter(instance => isKept(instance.id)),
    photos: content.photos.filter(photo => isKept(photo.instanceId)),
    attachments: content.attachments.filter(file => isKept(file.instanceId)),
  };
}

function copyValues(
  content: VisitContent,
  fields: FormField[],
  sourceId: string,
  targetId: string,
): VisitContent {
  const answers = {...content.answers};
  for (const field of fields) {
    const value = answers[buildAnswerKey(field.id, sourceId)]?.value ?? null;
    const targetKey = buildAnswerKey(field.id, targetId);
    const target = answers[targetKey];
    if (value !== null) {
      answers[targetKey] = {
        value: target?.value ?? value,
        note: target?.note ?? null,
      };
    }
  }
  return {...content, answers};
}
