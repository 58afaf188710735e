import type {AnswerValue} from '../types';
import {createEmptyContent} from './content';
import {evaluateVisit} from './evaluateVisit';
import {formatAnswer} from './formatAnswer';
import {
  buildAnswerPhoto,
  buildForm,
  type StepOutline,
} from './testing/buildForm';
import ruleCases from './testing/ruleCases.json';

interface RuleCase {
  name: string;
  /** By answer key, in which an instance is given by its number. */
  answers: Record<string, AnswerValue>;
  /** Instance numbers by step id. */
  instances?: Record<string, number[]>;
  /** The answer key of each photo. */
  photos?: string[];
  expected: Record<string, Record<string, unknown> | undefined>;
}

interface CaseForm {
  name: string;
  steps: StepOutline[];
  cases: RuleCase[];
}

function mapEntries<Value, Result>(
  object: Record<string, Value> = {},
  mapValue: (value: Value, key: string) => Result,
) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function buildContent({answers, instances = {}, photos = []}: RuleCase) {
  return {
    ...createEmptyContent(),
    answers: mapEntries(answers, value => ({value})),
    instances: Object.entries(instances).flatMap(([stepId, numbers]) =>
      numbers.map(number => ({id: String(number), stepId, number})),
    ),
    photos: photos.map(key => buildAnswerPhoto(key)),
  };
}

describe.each(ruleCases as unknown as CaseForm[])('$name', ({steps, cases}) => {
  it.each(cases)('$name', ruleCase => {
    const {expected} = ruleCase;
    const definition = buildForm(steps);

    const evaluation = evaluateVisit(definition, buildContent(ruleCase));

    const {answers} = evaluation;
    const actual: Record<string, unknown> = {
      visibleSteps: evaluation.steps.map(({step}) => step.id),
      visible: [...answers.keys()],
      values: mapEntries(expected.values, (_, key) => answers.get(key)?.value),
      texts: mapEntries(expected.texts, (_, key) => [
        formatAnswer(answers.get(key)!, 'en'),
        formatAnswer(answers.get(key)!, 'es'),
      ]),
      errors: Object.fromEntries(
        [...answers.values()]
          .filter(answer => answer.error)
          .map(answer => [answer.key, answer.error]),
      ),
      bad: evaluation.badAnswers.map(answer => answer.key),
      isComplete: evaluation.isComplete,
    };
    expect(mapEntries(expected, (_, name) => actual[name])).toEqual(expected);
  });
});
