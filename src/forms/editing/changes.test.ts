import {
  buildFieldChange,
  buildFieldInsertion,
  editVanCheck,
  VAN_CHECK,
} from '../testing/editedForms';
import {listDefinitionChanges} from './changes';
import type {DefinitionEdit} from './edits';

function describeChanges(edit: DefinitionEdit) {
  return listDefinitionChanges(VAN_CHECK, editVanCheck(edit)).map(
    ({kind, subject, element, keys}) =>
      [kind, element.id || subject, ...keys].join(' '),
  );
}

describe('listDefinitionChanges', () => {
  it.each<[string, DefinitionEdit, string[]]>([
    [
      'a new title',
      {kind: 'changeForm', changes: {titleEs: 'Camioneta'}},
      ['changed form titleEs'],
    ],
    [
      'a new question',
      buildFieldInsertion('plate', 'outside', 0),
      ['added plate'],
    ],
    [
      'a changed rule',
      buildFieldChange('horn', {badWhen: {op: 'equals', value: 'fail'}}),
      ['changed horn badWhen'],
    ],
    ['a limit of 0', buildFieldChange('horn', {min: 0}), ['changed horn min']],
    [
      'a deleted step with its questions',
      {kind: 'deleteStep', stepId: 'cab'},
      ['removed cab', 'removed horn', 'removed fuel'],
    ],
    [
      'only the question that moved',
      {kind: 'moveField', fieldId: 'tires', stepId: 'outside', index: 2},
      ['moved tires'],
    ],
    [
      'a move to another step',
      {kind: 'moveField', fieldId: 'mirrors', stepId: 'cab', index: 0},
      ['moved mirrors'],
    ],
    [
      'one of two swapped steps',
      {kind: 'moveStep', stepId: 'cab', index: 0},
      ['moved cab'],
    ],
    [
      'nothing for a default that is written out',
      buildFieldChange('horn', {required: false, helpEn: '', badWhen: null}),
      [],
    ],
  ])('reports %s', (_name, edit, expectedChanges) => {
    expect(describeChanges(edit)).toEqual(expectedChanges);
  });
});
