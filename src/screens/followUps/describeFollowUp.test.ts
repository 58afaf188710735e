import type {VisitListItem} from '../../database/visits/queries';
import {parseAnswerKey} from '../../forms/answerKeys';
import {buildAnswerPhoto} from '../../forms/testing/buildForm';
import {loadTemplates} from '../../forms/testing/templates';
import {buildContent} from '../../testing/records';
import type {VisitContent} from '../../types';
import {describeFollowUp} from './describeFollowUp';

function describeAnswer(
  templateKey: string,
  answerKey: string,
  content: VisitContent,
) {
  const {definition} = loadTemplates().find(({key}) => key === templateKey)!;
  const source = {
    definition,
    visit: {record: {content}},
    customer: null,
    site: null,
  } as VisitListItem;
  return describeFollowUp(parseAnswerKey(answerKey), source, 'en');
}

it('names the vehicle of a visit without a customer', () => {
  const content = buildContent({unit: 'Van 7', tires: 'fail'});

  expect(describeAnswer('vehicleCheck', 'tires', content).subject).toBe(
    'Van 7',
  );
});

it('has the text and photos that its answer asked for, and no others', () => {
  const content = {
    ...buildContent({
      metAnyone: 'yes',
      discussionNotes: 'Spring schedule',
      hasComplaint: 'yes',
      complaintDetails: 'Floor squeaks',
    }),
    photos: [
      buildAnswerPhoto('discussionNotes'),
      buildAnswerPhoto('complaintPhotos'),
    ],
  };

  expect(
    describeAnswer('customerVisit', 'hasComplaint', content),
  ).toMatchObject({
    summary: 'Yes · Floor squeaks',
    photos: [{fieldId: 'complaintPhotos'}],
  });
});

it('says which check of an instance failed', () => {
  const content = {
    ...buildContent({
      trades: ['windows'],
      'openingStyle:1': 'casement',
      'hasRot:1': 'yes',
    }),
    instances: [{id: '1', stepId: 'openings', number: 1}],
  };

  expect(describeAnswer('measure', 'hasRot:1', content).summary).toBe(
    'Any rot or water damage? · Yes · Casement',
  );
});

it.each([
  ['open', /^Paint$/, [/Paint/]],
  ['fixed', /^Item status · Fixed.*Paint$/, [/Fixed/, /Paint/]],
])(
  'mentions the status of a punch item only once it is corrected: %s',
  (status, expectedSummary, expectedLabels) => {
    const content = {
      ...buildContent({
        itemsFound: 'yes',
        'itemTrade:1': 'paint',
        'itemStatus:1': status,
      }),
      instances: [{id: '1', stepId: 'items', number: 1}],
    };

    const {summary, optionLabels} = describeAnswer(
      'punchList',
      'itemStatus:1',
      content,
    );

    expect(summary).toMatch(expectedSummary);
    expect(optionLabels).toEqual(
      expectedLabels.map(label => expect.stringMatching(label)),
    );
  },
);
