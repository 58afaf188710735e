import {createEmptyContent} from './content';
import {evaluateVisit} from './evaluateVisit';
import {formatAnswer} from './formatAnswer';
import {
  buildAnswerPhoto,
  buildForm,
  type StepOutline,
} from './testing/buildForm';
import ruleCases from './testing/ruleCases.json';

function mapEntries(object = {}, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

function buildContent({answers, instances = {}, photos = []}) {
  return {
    ...createEmptyContent(),
    answers: mapEntries(answers, value => ({value})),
    instances: Object.entries<number[]>(instances).flatMap(
      ([stepId, numbers]) =>
        numbers.map(number => ({id: String(number), stepId, number})),
    ),
    photos: photos.map(key => buildAnswerPhoto(key)),
  };
}

describe.each(ruleCases)('$name', ({steps, cases}) => {
  it.each(cases)('$name', ({expected, ...input}) => {
    const definition = buildForm(steps as StepOutline[]);

    const evaluation = evaluateVisit(definition, buildContent(input));

    const {answers} = evaluation;
    const actual = {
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
