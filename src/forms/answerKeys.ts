/** Returns `fieldId` outside a repeating step, and `fieldId:instanceId` inside one. */
export function buildAnswerKey(
  fieldId: string,
  instanceId: string | null,
): string {
  return instanceId === null ? fieldId : `${fieldId}:${instanceId}`;
}

export function parseAnswerKey(key: string): {
  fieldId: string;
  instanceId: string | null;
} {
  const [fieldId = key, instanceId = null] = key.split(':');
  return {fieldId, instanceId};
}
