import {isDefinitionSupported} from './fields';
import {buildForm, type FieldOutline} from './testing/buildForm';

it.each([
  [{type: 'passFail'}, true],
  [{type: 'signature'}, false],
  [
    {type: 'calculated', calculation: {operator: 'average', operands: []}},
    false,
  ],
])('reports support for %j as %s', (field, expected) => {
  const definition = buildForm([
    {id: 'main', fields: [{id: 'item', ...field} as FieldOutline]},
  ]);

  expect(isDefinitionSupported(definition)).toBe(expected);
});
