// The server's limits on sums that no single input can enforce. Work past them
// is refused when it is saved, while its author can still change it.
import {listInstances} from '../../forms/instances';
import type {FormDefinition, Operation, VisitContent} from '../../types';

/** The server's limit on a request body, less room for the envelope. */
const MAX_OPERATION_BYTES = 8 * 1024 * 1024 - 1024;
export const MAX_ANSWER_COUNT = 20_000;
export const MAX_CHANGE_COUNT = 20_000;
/** Counts each field once per instance of its step, answered or not. */
const MAX_QUESTION_COUNT = 100_000;

export class LimitExceededError extends Error {
  override readonly name = 'LimitExceededError';
}

function requireCount(count: number, maxCount: number, unit: string): void {
  if (count > maxCount) {
    throw new LimitExceededError(
      `The operation has ${count} ${unit}, but the limit is ${maxCount}`,
    );
  }
}

/** An upper bound: a UTF-16 code unit takes at most three bytes in UTF-8. */
function estimateByteCount(json: string): number {
  return json.length + 2 * json.replace(/[ -~]+/g, '').length;
}

export function requireSendableSize(operation: Operation): void {
  const byteCount = estimateByteCount(JSON.stringify(operation));
  requireCount(byteCount, MAX_OPERATION_BYTES, 'bytes');
  if (operation.type === 'visit.edit') {
    requireCount(operation.payload.changes.length, MAX_CHANGE_COUNT, 'changes');
  }
}

export function requireSendableVisit(
  {steps}: FormDefinition,
  content: VisitContent,
): void {
  const answerCount = Object.keys(content.answers).length;
  const questionCount = steps.reduce(
    (count, {id, fields, repeat}) =>
      count + fields.length * (repeat ? listInstances(content, id).length : 1),
    0,
  );
  requireCount(answerCount, MAX_ANSWER_COUNT, 'answers');
  requireCount(questionCount, MAX_QUESTION_COUNT, 'questions');
}
