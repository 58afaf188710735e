// Fills in any form through the runner.
import {expect} from '@playwright/test';
import {buildAnswerKey} from '../../src/forms/answerKeys';
import {createEmptyContent, updateAnswer} from '../../src/forms/content';
import {evaluateVisit} from '../../src/forms/evaluateVisit';
import {addInstance} from '../../src/forms/instances';
import {getItemLabel, getLabel} from '../../src/forms/labels';
import {findAnswerError, matchesRule} from '../../src/forms/rules';
import {NANOMETERS_PER_UNIT} from '../../src/forms/units';
import type {
  AnswerValue,
  FormDefinition,
  FormField,
  FormStep,
} from '../../src/types';
import type {Runner} from './Runner';

export interface FillOptions {
  /** By field id. Every other required field gets an answer that is not bad. */
  values?: Record<string, AnswerValue>;
}

function listCandidateValues(field: FormField): AnswerValue[] {
  switch (field.type) {
    case 'passFail':
      return ['pass'];
    case 'yesNo':
      return ['yes', 'no'];
    case 'choice':
      return field.options.map(option => option.id);
    case 'multipleChoice':
      return field.options.map(option => [option.id]);
    case 'number':
      return [8, 1, 45, 70];
    case 'measure':
      return [150.5, 1 / 32].map(inches => inches * NANOMETERS_PER_UNIT.in);
    case 'date':
      return ['2030-03-04'];
    case 'time':
      return ['14:30'];
    case 'photos':
      return [1];
    default:
      return ['North side'];
  }
}

function chooseGoodValue(field: FormField): AnswerValue {
  const value = listCandidateValues(field).find(
    candidate =>
      !findAnswerError(field, candidate) &&
      !(field.badWhen && matchesRule(field.badWhen, candidate)),
  );
  if (value === undefined) {
    throw new Error(
      `No default value suits field ${field.id}; pass one in values`,
    );
  }
  return value;
}

/** Fills in a new visit from its first step, and stops on Review. */
export async function fillVisit(
  runner: Runner,
  definition: FormDefinition,
  {values = {}}: FillOptions = {},
): Promise<void> {
  const {phone, language, texts} = runner;
  // Mirrors the draft, to know which questions each answer reveals.
  let content = createEmptyContent();

  async function fillPage(
    step: FormStep,
    title: string,
    instanceId: string | null,
  ) {
    await expect(phone.getRole('heading', title)).toBeVisible();
    for (const field of step.fields) {
      const key = buildAnswerKey(field.id, instanceId);
      const answer = evaluateVisit(definition, content).answers.get(key);
      if (answer?.value === null && (answer.error || field.id in values)) {
        const value = values[field.id] ?? chooseGoodValue(field);
        await runner.enterValue(field, value);
        content = updateAnswer(content, key, {value});
      }
    }
  }

  async function fillInstances(
    step: FormStep,
    repeat: NonNullable<FormStep['repeat']>,
  ) {
    for (let number = 1; number <= (repeat.minCount ?? 0); number++) {
      if (number > 1) {
        await phone.pressButton(texts.runner.repeat.addAnother);
      }
      const instanceId = `${step.id}-${number}`;
      content = addInstance(content, step, instanceId);
      await fillPage(
        step,
        `${getItemLabel(repeat, language)} ${number}`,
        instanceId,
      );
    }
  }

  for (const step of definition.steps) {
    const {steps} = evaluateVisit(definition, content);
    if (!steps.some(visibleStep => visibleStep.step === step)) {
      continue;
    }
    if (step.repeat) {
      await fillInstances(step, step.repeat);
    } else {
      await fillPage(step, getLabel(step, language), null);
    }
    await runner.openNextPage();
  }
  await expect(
    phone.getRole('heading', texts.runner.review.title),
  ).toBeVisible();
}
