import {findDefinitionErrors} from './definitionChecks';
import {
  buildForm,
  type FieldOutline,
  type StepOutline,
} from './testing/buildForm';
import cases from './testing/definitionCases.json';
import {loadTemplates} from './testing/templates';

function buildIds(count: number, prefix: string) {
  return Array.from({length: count}, (_, index) => `${prefix}${index}`);
}

function buildTextField(id: string): FieldOutline {
  return {id, type: 'text'};
}

describe('findDefinitionErrors', () => {
  it.each(cases)('$name', ({steps, form, expectedErrors}) => {
    const definition = buildForm(steps as StepOutline[], form);

    expect(findDefinitionErrors(definition)).toEqual(expectedErrors);
  });

  it.each(loadTemplates())('accepts the template $key', ({definition}) => {
    expect(findDefinitionErrors(definition)).toEqual([]);
  });

  it.each<[string, StepOutline[]]>([
    [
      'tooManySteps',
      buildIds(101, 'step').map(id => ({id, fields: [buildTextField(id)]})),
    ],
    [
      'tooManyFields',
      [{id: 'site', fields: buildIds(1001, 'field').map(buildTextField)}],
    ],
    [
      'tooManyOptions',
      [
        {
          id: 'site',
          fields: [
            {
              id: 'unit',
              type: 'choice',
              options: buildIds(201, 'unit').map(id => ({id, en: id, es: ''})),
            },
          ],
        },
      ],
    ],
  ])('reports %s one past the limit', (code, steps) => {
    expect(findDefinitionErrors(buildForm(steps))).toMatchObject([{code}]);
  });
});
