import {createFormatters} from '../../i18n';
import {getSubmittedRange} from './useSubmittedRange';

it.each([
  ['America/Chicago', '2027-01-08', '2027-01-08T06:00Z', '2027-01-09T06:00Z'],
  ['America/Chicago', '2027-03-14', '2027-03-14T06:00Z', '2027-03-15T05:00Z'],
  ['Asia/Kathmandu', '2027-01-08', '2027-01-07T18:15Z', '2027-01-08T18:15Z'],
  [
    'Pacific/Kiritimati',
    '2027-01-08',
    '2027-01-07T10:00Z',
    '2027-01-08T10:00Z',
  ],
])('bounds a day in %s on %s', (timeZone, date, expectedStart, expectedEnd) => {
  const range = getSubmittedRange(
    {start: date, end: date},
    createFormatters('en', timeZone),
  );

  expect(range).toEqual({
    submittedFrom: Date.parse(expectedStart),
    submittedBefore: Date.parse(expectedEnd),
  });
});
