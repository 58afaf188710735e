import {createEmptyContent} from './content';
import {evaluateVisit} from './evaluateVisit';
import {countPassResults, findRoleAnswer, formatInstanceTitle} from './summary';
import {buildForm, ROOM_REPEAT} from './testing/buildForm';

const definition = buildForm([
  {
    id: 'walk',
    fields: [{id: 'default', type: 'date', semanticRole: 'dueDate'}],
  },
  {
    id: 'rooms',
    repeat: ROOM_REPEAT,
    fields: [
      {id: 'name', type: 'text', semanticRole: 'instanceTitle'},
      {id: 'due', type: 'date', semanticRole: 'dueDate'},
      {id: 'seams', type: 'passFail'},
      {
        id: 'grout',
        type: 'passFail',
        visibleWhen: {fieldId: 'seams', rule: {op: 'equals', value: 'fail'}},
      },
    ],
  },
]);

const evaluation = evaluateVisit(definition, {
  ...createEmptyContent(),
  instances: [
    {id: 'a', stepId: 'rooms', number: 1},
    {id: 'b', stepId: 'rooms', number: 2},
  ],
  answers: {
    default: {value: '2027-02-01'},
    'name:a': {value: 'Cocina'},
    'due:a': {value: '2027-01-15'},
    'seams:a': {value: 'pass'},
    'grout:a': {value: 'pass'},
    'seams:b': {value: 'fail'},
    'grout:b': {value: 'na'},
  },
});

it('counts neither hidden nor N/A answers as results', () => {
  expect(countPassResults(evaluation)).toEqual({passCount: 1, totalCount: 2});
});

it("prefers an instance's own answer for a role", () => {
  expect(findRoleAnswer(evaluation, 'dueDate', 'a')?.value).toBe('2027-01-15');
  expect(findRoleAnswer(evaluation, 'dueDate', 'b')?.value).toBe('2027-02-01');
});

it('titles an instance with its number, and its name once it has one', () => {
  const titles = evaluation.steps[1]!.sections.map(section =>
    formatInstanceTitle(section, 'es'),
  );

  expect(titles).toEqual(['Cuarto 1 · Cocina', 'Cuarto 2']);
});
