import {createEmptyContent} from './content';
import {copyFromLastVisit} from './lastVisit';
import {buildAnswerPhoto, buildForm, ROOM_REPEAT} from './testing/buildForm';

const definition = buildForm([
  {
    id: 'vehicle',
    fields: [
      {id: 'plate', type: 'text', copyFromLastVisit: true},
      {id: 'odometer', type: 'number'},
      {id: 'brakes', type: 'passFail', copyFromLastVisit: true},
      {
        id: 'tread',
        type: 'number',
        copyFromLastVisit: true,
        badWhen: {op: 'lt', value: 4},
      },
    ],
  },
  {
    id: 'rooms',
    repeat: ROOM_REPEAT,
    fields: [
      {id: 'name', type: 'text', copyFromLastVisit: true},
      {id: 'length', type: 'measure', unit: 'ft', copyFromLastVisit: true},
    ],
  },
]);

it('copies marked values, and never results, readings, notes or photos', () => {
  const lastContent = {
    ...createEmptyContent(),
    answers: {
      plate: {value: 'Van 12', note: 'Dented'},
      odometer: {value: 48_210},
      brakes: {value: 'pass'},
      tread: {value: 6},
    },
    photos: [buildAnswerPhoto('plate')],
  };

  const content = copyFromLastVisit(definition, lastContent, () => 'new');

  expect(content).toEqual({
    ...createEmptyContent(),
    answers: {plate: {value: 'Van 12', note: null}},
  });
});

it('recreates instances with new ids, numbered from 1', () => {
  const lastContent = {
    ...createEmptyContent(),
    answers: {'name:old': {value: 'Kitchen'}, 'length:old': {value: 1_000_000}},
    instances: [{id: 'old', stepId: 'rooms', number: 7}],
  };

  const content = copyFromLastVisit(definition, lastContent, () => 'new');

  expect(content.instances).toEqual([{id: 'new', stepId: 'rooms', number: 1}]);
  expect(content.answers).toEqual({'name:new': {value: 'Kitchen', note: null}});
});
