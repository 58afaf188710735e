import fc from 'fast-check';
import {buildContent} from '../../testing/records';
import {applyVisitChanges, diffVisits, mergeVisitChanges} from './changes';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 200};

const texts = fc.constantFrom(null, '', 'x', 'y');
const ids = fc.constantFrom('a', 'b', 'c');
const listItems = fields =>
  fc.uniqueArray(fc.record({id: ids, ...fields}), {selector: item => item.id});
const visits = fc.record({
  customerId: fc.option(ids),
  siteId: fc.option(ids),
  workOrder: texts,
  content: fc.record({
    answers: fc.dictionary(
      ids,
      fc.record({
        value: fc.constantFrom(null, 0, 'pass', [], ['a']),
        note: texts,
      }),
    ),
    instances: listItems({
      stepId: fc.constant('rooms'),
      number: fc.integer({min: 1, max: 3}),
    }),
    lastInstanceNumbers: fc.constant({}),
    photos: listItems({caption: texts}),
    attachments: listItems({fileName: texts}),
  }),
});

function buildEditableVisit(content) {
  return {customerId: null, siteId: null, workOrder: null, content};
}

it('leaves no difference once the diff of two visits is applied', () => {
  fc.assert(
    fc.property(visits, visits, (before, after) => {
      const result = applyVisitChanges(before, diffVisits(before, after));

      expect(diffVisits(result, after)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives two merged edits the effect of both in turn', () => {
  fc.assert(
    fc.property(visits, visits, visits, (first, second, third) => {
      const changes = mergeVisitChanges(
        diffVisits(first, second),
        diffVisits(second, third),
      );

      expect(diffVisits(applyVisitChanges(first, changes), third)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('treats 0 as an answer and an emptied text as its removal', () => {
  const before = buildEditableVisit(buildContent({remarks: 'Dry'}));
  const after = buildEditableVisit(buildContent({remarks: '', gaps: 0}));

  expect(diffVisits(before, after)).toEqual([
    {kind: 'value', key: 'remarks', value: null},
    {kind: 'value', key: 'gaps', value: 0},
  ]);
});

it.each([
  ['photo', 'photos'],
  ['attachment', 'attachments'],
  ['instance', 'instances'],
])('adds and removes a %s by its id', (kind, listName) => {
  const before = buildEditableVisit({
    ...buildContent(),
    [listName]: [{id: 'old'}, {id: 'kept'}],
  });
  const after = buildEditableVisit({
    ...buildContent(),
    [listName]: [{id: 'kept'}, {id: 'new'}],
  });

  expect(diffVisits(before, after)).toEqual([
    {kind, key: 'old', value: null},
    {kind, key: 'new', value: {id: 'new'}},
  ]);
});

it('reserves the number of an added instance', () => {
  const value = {id: 'a', stepId: 'rooms', number: 4};

  const {content} = applyVisitChanges(buildEditableVisit(buildContent()), [
    {kind: 'instance', key: 'a', value},
  ]);

  expect(content.lastInstanceNumbers).toEqual({rooms: 4});
});
