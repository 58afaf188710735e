import {findDefinitionErrors} from '../definitionChecks';
import {canCopyFromLastVisit} from '../lastVisit';
import {buildForm, ROOM_REPEAT} from '../testing/buildForm';
import {
  buildFieldChange,
  editVanCheck,
  getField,
  listOutline,
  VAN_CHECK,
} from '../testing/editedForms';
import {loadTemplates} from '../testing/templates';
import {NANOMETERS_PER_UNIT} from '../units';
import {applyEdit} from './edits';
import {
  changeFieldType,
  createField,
  duplicateStep,
  listSemanticRoles,
} from './elements';
import {setOptionText} from './options';

describe('applyEdit', () => {
  it('moves a question down within its step', () => {
    const edited = editVanCheck({
      kind: 'moveField',
      fieldId: 'tires',
      stepId: 'outside',
      index: 1,
    });

    expect(listOutline(edited)[0]).toBe('outside: lights tires mirrors');
  });

  it('moves a question to another step', () => {
    const edited = editVanCheck({
      kind: 'moveField',
      fieldId: 'mirrors',
      stepId: 'cab',
      index: 1,
    });

    expect(listOutline(edited)).toEqual([
      'outside: tires lights',
      'cab: horn mirrors fuel',
    ]);
  });

  it('keeps the identity of a step that it does not touch', () => {
    const edited = editVanCheck(buildFieldChange('horn', {required: true}));

    expect(edited.steps[0]).toBe(VAN_CHECK.steps[0]);
  });

  it('keeps the amount in each rule when a number becomes a length', () => {
    const rule = {op: 'gt', value: 6} as const;
    const definition = buildForm([
      {id: 'site', fields: [{id: 'height', type: 'number', badWhen: rule}]},
      {id: 'falls', visibleWhen: {fieldId: 'height', rule}, fields: []},
    ]);
    const field = changeFieldType(getField(definition, 'height'), 'measure');

    const edited = applyEdit(definition, {kind: 'changeField', field});

    const expectedRule = {op: 'gt', value: 6 * NANOMETERS_PER_UNIT.ft};
    expect(getField(edited, 'height').badWhen).toEqual(expectedRule);
    expect(edited.steps[1]?.visibleWhen?.rule).toEqual(expectedRule);
  });
});

describe('changeFieldType', () => {
  it('drops a bad-result rule that no longer fits', () => {
    expect(changeFieldType(createField(), 'yesNo').badWhen).toBeNull();
  });

  it('keeps the options between the two kinds of choice', () => {
    const field = changeFieldType(
      getField(VAN_CHECK, 'fuel'),
      'multipleChoice',
    );

    expect(field).toMatchObject({id: 'fuel', options: [{id: 'full'}]});
  });
});

describe('duplicateStep', () => {
  it('makes a copy whose rules do not depend on the original', () => {
    const definition = buildForm([
      {
        id: 'rooms',
        repeat: ROOM_REPEAT,
        fields: [
          {id: 'length', type: 'number'},
          {
            id: 'area',
            type: 'calculated',
            calculation: {operator: 'product', operands: ['length', 2]},
            visibleWhen: {fieldId: 'length', rule: {op: 'gt', value: 0}},
          },
        ],
      },
    ]);

    const copy = duplicateStep(definition.steps[0]!);

    expect(
      findDefinitionErrors({...definition, steps: [copy, ...definition.steps]}),
    ).toEqual([]);
  });
});

describe('setOptionText', () => {
  const options = [
    {id: 'low', en: 'Low', es: ''},
    {id: 'full', en: 'Full', es: ''},
  ];

  it('turns a pasted list into options without its markers', () => {
    const edited = setOptionText(
      options,
      0,
      'en',
      '1. Empty\r\n\n- 1/2 tank\n',
    );

    expect(edited.map(({en}) => en)).toEqual(['Empty', '1/2 tank', 'Full']);
  });

  it('translates the following options with a list pasted in the other language', () => {
    expect(setOptionText(options, 0, 'es', 'Bajo\nLleno')).toEqual([
      {id: 'low', en: 'Low', es: 'Bajo'},
      {id: 'full', en: 'Full', es: 'Lleno'},
    ]);
  });

  it('starts a new option on the return key', () => {
    const edited = setOptionText(options, 0, 'en', 'Low\n');

    expect(edited.map(({en}) => en)).toEqual(['Low', '', 'Full']);
  });
});

describe.each(loadTemplates())('template $key', ({definition}) => {
  it('uses only settings that the builder offers for the type and step', () => {
    const unsupportedFields = definition.steps.flatMap(step =>
      step.fields.filter(
        field =>
          (field.semanticRole &&
            !listSemanticRoles(field.type).includes(field.semanticRole)) ||
          (field.copyFromLastVisit && !canCopyFromLastVisit(field)) ||
          (field.copyFromPreviousInstance && !step.repeat),
      ),
    );

    expect(unsupportedFields).toEqual([]);
  });
});
