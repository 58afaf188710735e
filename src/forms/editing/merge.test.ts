import fc from 'fast-check';
import {listFields} from '../fields';
import {
  buildFieldChange,
  buildFieldInsertion,
  editVanCheck,
  getField,
  listOutline,
  VAN_CHECK,
} from '../testing/editedForms';
import {listDefinitionChanges} from './changes';
import type {DefinitionEdit} from './edits';
import {changeFieldType} from './elements';
import {mergeDefinitions} from './merge';

function mergeEdits(
  localEdits: DefinitionEdit[],
  remoteEdits: DefinitionEdit[],
) {
  return mergeDefinitions({
    base: VAN_CHECK,
    local: editVanCheck(...localEdits),
    remote: editVanCheck(...remoteEdits),
  });
}

function buildOptionAddition(id: string) {
  return buildFieldChange('fuel', {
    options: [
      {id: 'full', en: 'Full', es: 'Lleno'},
      {id, en: id, es: ''},
    ],
  });
}

function createEditsArbitrary(author: string) {
  const stepId = fc.constantFrom('outside', 'cab');
  const fieldId = fc.constantFrom('tires', 'lights', 'mirrors', 'horn', 'fuel');
  const index = fc.nat(3);
  const edit = fc.oneof(
    fc.record({kind: fc.constant('moveField'), fieldId, stepId, index}),
    fc.record({kind: fc.constant('moveStep'), stepId, index}),
    fc.record({kind: fc.constant('deleteField'), fieldId}),
    fc.record({kind: fc.constant('deleteStep'), stepId}),
    fieldId.map(id => buildFieldChange(id, {labelEs: author})),
    fc
      .tuple(stepId, index)
      .map(([step, position]) =>
        buildFieldInsertion(author + position, step, position),
      ),
  );
  return fc.array(edit, {maxLength: 5});
}

describe('mergeDefinitions', () => {
  it('keeps the questions that each admin added', () => {
    const merged = mergeEdits(
      [buildFieldInsertion('plate', 'outside', 0)],
      [buildFieldInsertion('dents', 'outside', 3)],
    );

    expect(listOutline(merged)[0]).toBe(
      'outside: plate tires lights mirrors dents',
    );
  });

  it('merges one question by property, and prefers the draft on the same property', () => {
    const merged = mergeEdits(
      [buildFieldChange('horn', {labelEs: 'Claxon'})],
      [buildFieldChange('horn', {labelEs: 'Bocina', required: true})],
    );

    expect(getField(merged, 'horn')).toMatchObject({
      labelEs: 'Claxon',
      required: true,
    });
  });

  it('keeps the options that each admin added', () => {
    const merged = mergeEdits(
      [buildOptionAddition('half')],
      [buildOptionAddition('low')],
    );

    expect(getField(merged, 'fuel')).toMatchObject({
      options: [{id: 'full'}, {id: 'half'}, {id: 'low'}],
    });
  });

  it('leaves no options on a question that the other admin retyped', () => {
    const field = changeFieldType(getField(VAN_CHECK, 'fuel'), 'number');

    const merged = mergeEdits(
      [buildOptionAddition('half')],
      [{kind: 'changeField', field}],
    );

    expect(getField(merged, 'fuel')).toEqual(field);
  });

  it('keeps an edited question from a step that the other admin deleted', () => {
    const merged = mergeEdits(
      [buildFieldChange('horn', {required: true})],
      [{kind: 'deleteStep', stepId: 'cab'}],
    );

    expect(listOutline(merged)[1]).toBe('cab: horn');
  });

  it('returns one side when the other changed nothing', () => {
    const property = fc.property(createEditsArbitrary('ana'), edits => {
      const expected = editVanCheck(...edits);

      expect(listDefinitionChanges(expected, mergeEdits(edits, []))).toEqual(
        [],
      );
      expect(listDefinitionChanges(expected, mergeEdits([], edits))).toEqual(
        [],
      );
    });
    fc.assert(property, {seed: 1, numRuns: 500});
  });

  it('has each added or edited question exactly once', () => {
    const property = fc.property(
      createEditsArbitrary('ana'),
      createEditsArbitrary('max'),
      (localEdits, remoteEdits) => {
        const editedIds = [localEdits, remoteEdits]
          .flatMap(edits =>
            listDefinitionChanges(VAN_CHECK, editVanCheck(...edits)),
          )
          .filter(({kind}) => kind === 'added' || kind === 'changed')
          .map(({element}) => element.id);

        const mergedIds = listFields(mergeEdits(localEdits, remoteEdits)).map(
          ({id}) => id,
        );

        expect(mergedIds).toEqual(expect.arrayContaining(editedIds));
        expect(mergedIds).toEqual([...new Set(mergedIds)]);
      },
    );
    fc.assert(property, {seed: 1, numRuns: 500});
  });
});
