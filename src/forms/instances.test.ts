import {createEmptyContent, updateAnswer} from './content';
import {
  addInstance,
  duplicateInstance,
  listInstances,
  removeInstance,
  restoreInstance,
} from './instances';
import {buildAnswerPhoto, buildForm, ROOM_REPEAT} from './testing/buildForm';

const step = buildForm([
  {
    id: 'items',
    repeat: ROOM_REPEAT,
    fields: [
      {id: 'room', type: 'text', copyFromPreviousInstance: true},
      {id: 'defect', type: 'text'},
    ],
  },
]).steps[0]!;

function buildContentWithOneItem() {
  return {
    ...addInstance(createEmptyContent(), step, 'a'),
    answers: {
      'room:a': {value: 'Kitchen', note: 'By the sink'},
      'defect:a': {value: 'Chipped tile', note: null},
    },
    photos: [buildAnswerPhoto('defect:a')],
  };
}

it('carries only the marked values over to a new instance', () => {
  const content = addInstance(buildContentWithOneItem(), step, 'b');

  expect(content.answers['room:b']).toEqual({value: 'Kitchen', note: null});
  expect(content.answers['defect:b']).toBeUndefined();
});

it('duplicates every value and no photo', () => {
  const content = duplicateInstance(buildContentWithOneItem(), step, 'a', 'b');

  expect(content.answers['defect:b']?.value).toBe('Chipped tile');
  expect(content.photos).toHaveLength(1);
});

it('removes the answers and photos of a deleted instance', () => {
  const content = removeInstance(buildContentWithOneItem(), 'a');

  expect(content).toEqual({
    ...createEmptyContent(),
    lastInstanceNumbers: {items: 1},
  });
});

it('never reuses the number of a deleted instance', () => {
  const emptied = removeInstance(buildContentWithOneItem(), 'a');

  const content = addInstance(emptied, step, 'b');

  expect(content.instances).toEqual([{id: 'b', stepId: 'items', number: 2}]);
});

it('restores a deleted instance without undoing later changes', () => {
  const original = buildContentWithOneItem();
  const extended = addInstance(removeInstance(original, 'a'), step, 'b');
  const changed = updateAnswer(extended, 'room:b', {value: 'Hall'});

  const content = restoreInstance(changed, original, 'a');

  expect(listInstances(content, 'items').map(item => item.id)).toEqual([
    'a',
    'b',
  ]);
  expect(content.answers).toEqual({
    ...original.answers,
    'room:b': {value: 'Hall', note: null},
  });
  expect(content.photos).toEqual(original.photos);
});
