import type {
  AnswerValue,
  CalculatedField,
  Condition,
  FormDefinition,
  FormField,
  FormStep,
  RepeatInstance,
  VisitContent,
} from '../types';
import {buildAnswerKey} from './answerKeys';
import {
  calculateMagnitude,
  isDisplayable,
  type Operand,
  removeFloatNoise,
  roundHalfUp,
} from './calculations';
import type {
  EvaluatedAnswer,
  EvaluatedSection,
  EvaluatedStep,
  VisitEvaluation,
} from './evaluationTypes';
import {listInstances} from './instances';
import {
  combineOperandQuantities,
  getFieldQuantities,
  getUnitSize,
  type QuantitiesByFieldId,
} from './quantities';
import {
  findAnswerError,
  isBadValue,
  matchesRule,
  normalizeValue,
} from './rules';

/**
 * Applies the rules of `definition` to `content`. The server has the same rules
 * in `ronda.forms`, and both run against testing/ruleCases.json.
 */
export function evaluateVisit(
  definition: FormDefinition,
  content: VisitContent,
): VisitEvaluation {
  const evaluator = new Evaluator(definition, content);
  const steps = definition.steps.flatMap(
    step => evaluator.evaluateStep(step) ?? [],
  );
  const answers = Array.from(evaluator.answers.values());
  return {
    steps,
    answers: evaluator.answers,
    badAnswers: answers.filter(answer => answer.isBad),
    isComplete:
      answers.every(answer => answer.error === null) &&
      steps.every(step => step.missingInstanceCount === 0),
  };
}

/** One pass in form order, so that a rule sees only the visible answers before it. */
class Evaluator {
  readonly answers = new Map<string, EvaluatedAnswer>();
  private readonly content: VisitContent;
  private readonly quantities: QuantitiesByFieldId;
  private readonly mediaCounts = new Map<string, number>();
  private readonly magnitudes = new Map<string, number>();
  /** The answers of the repeating steps evaluated so far, by field id. */
  private readonly completedAnswers = new Map<string, EvaluatedAnswer[]>();
  /** The instances of the repeating steps evaluated so far, by step id. */
  private readonly completedInstances = new Map<string, RepeatInstance[]>();

  constructor(definition: FormDefinition, content: VisitContent) {
    this.content = content;
    this.quantities = getFieldQuantities(definition);
    for (const item of [...content.photos, ...content.attachments]) {
      if (item.fieldId !== null) {
        const key = buildAnswerKey(item.fieldId, item.instanceId);
        this.mediaCounts.set(key, (this.mediaCounts.get(key) ?? 0) + 1);
      }
    }
  }

  evaluateStep(step: FormStep): EvaluatedStep | null {
    if (!this.isMet(step.visibleWhen, null)) {
      return null;
    }
    if (!step.repeat) {
      const section = this.evaluateSection(step, null);
      return section.answers.length > 0
        ? {step, sections: [section], missingInstanceCount: 0}
        : null;
    }
    const instances = listInstances(this.content, step.id);
    const sections = instances.map(item => this.evaluateSection(step, item));
    this.completedInstances.set(step.id, instances);
    step.fields.forEach(field => this.completedAnswers.set(field.id, []));
    for (const answer of sections.flatMap(section => section.answers)) {
      this.completedAnswers.get(answer.field.id)?.push(answer);
    }
    const minCount = step.repeat.minCount ?? 0;
    const missingInstanceCount = Math.max(minCount - sections.length, 0);
    return {step, sections, missingInstanceCount};
  }

  private evaluateSection(
    step: FormStep,
    instance: RepeatInstance | null,
  ): EvaluatedSection {
    const instanceId = instance?.id ?? null;
    const answers: EvaluatedAnswer[] = [];
    for (const field of step.fields) {
      if (!this.isMet(field.visibleWhen, instanceId)) {
        continue;
      }
      const key = buildAnswerKey(field.id, instanceId);
      const note = this.content.answers[key]?.note;
      const value =
        field.type === 'calculated'
          ? this.calculateValue(field, instanceId)
          : this.readValue(field, key);
      const answer = {
        key,
        field,
        step,
        instance,
        value,
        note: note?.trim() ? note : null,
        quantity: this.quantities.get(field.id) ?? null,
        isBad: isBadValue(field, value),
        error: findAnswerError(field, value),
      };
      this.answers.set(key, answer);
      answers.push(answer);
    }
    return {step, instance, answers};
  }

  private isMet(
    condition: Condition | null | undefined,
    instanceId: string | null,
  ): boolean {
    if (!condition) {
      return true;
    }
    const {fieldId, rule} = condition;
    const source =
      this.answers.get(fieldId) ??
      this.answers.get(buildAnswerKey(fieldId, instanceId));
    const sources = source ? [source] : this.completedAnswers.get(fieldId);
    return sources?.some(answer => matchesRule(rule, answer.value)) ?? false;
  }

  private readValue(field: FormField, key: string): AnswerValue {
    if (field.type === 'photos' || field.type === 'attachment') {
      return this.mediaCounts.get(key) ?? null;
    }
    const value = normalizeValue(field, this.content.answers[key]?.value);
    if (typeof value === 'number') {
      this.magnitudes.set(key, value);
    }
    return value;
  }

  private calculateValue(
    field: CalculatedField,
    instanceId: string | null,
  ): number | null {
    const {calculation} = field;
    const unitSize = getUnitSize(
      combineOperandQuantities(calculation, this.quantities),
    );
    const result = this.applyOperator(field, instanceId, unitSize);
    if (result === null || !isDisplayable(result / unitSize)) {
      return null;
    }
    const {subtractWhen} = calculation;
    const magnitude =
      subtractWhen && this.isMet(subtractWhen, instanceId) ? -result : result;
    const quantity = this.quantities.get(field.id);
    this.magnitudes.set(
      buildAnswerKey(field.id, instanceId),
      quantity ? magnitude : magnitude / unitSize,
    );
    return quantity?.dimension === 1
      ? roundHalfUp(magnitude, 0)
      : removeFloatNoise(magnitude / unitSize);
  }

  private applyOperator(
    field: CalculatedField,
    instanceId: string | null,
    unitSize: number,
  ): number | null {
    const {operator, operands, stepId, where} = field.calculation;
    const instanceIds =
      operator === 'repeatSum' || operator === 'repeatCount'
        ? (this.completedInstances.get(stepId ?? '') ?? [])
            .map(instance => instance.id)
            .filter(id => this.isMet(where, id))
        : [instanceId];
    if (operator === 'repeatCount') {
      return instanceIds.length * unitSize;
    }
    return calculateMagnitude(
      field,
      instanceIds.flatMap(id =>
        operands.map(operand => this.readOperand(operand, id)),
      ),
      unitSize,
    );
  }

  private readOperand(
    operand: string | number,
    instanceId: string | null,
  ): Operand {
    if (typeof operand === 'number') {
      return {magnitude: operand, hasDimension: false, isConstant: true};
    }
    return {
      magnitude:
        this.magnitudes.get(operand) ??
        this.magnitudes.get(buildAnswerKey(operand, instanceId)) ??
        null,
      hasDimension: this.quantities.has(operand),
      isConstant: false,
    };
  }
}
