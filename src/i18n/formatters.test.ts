import {createFormatters} from './formatters';

const english = createFormatters('en', 'America/Chicago');
const spanish = createFormatters('es', 'America/Chicago');

/** ICU versions differ in the kind of space before "AM". */
function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

// 9:30 PM on January 8 in Chicago.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-09T03:30:00Z')}));
afterEach(() => jest.useRealTimers());

it('takes the calendar date in the given time zone', () => {
  expect(english.toCalendarDate(Date.now())).toBe('2027-01-08');
});

it.each([
  ['2027-01-09T03:29:30Z', 'Just now'],
  ['2027-01-09T03:25:00Z', '5 min ago'],
  ['2027-01-08T15:41:00Z', 'Today, 9:41 AM'],
  ['2027-01-08T05:59:00Z', 'Yesterday, 11:59 PM'],
  ['2027-01-05T15:41:00Z', 'Jan 5, 9:41 AM'],
  ['2026-12-30T15:41:00Z', 'Dec 30, 2026, 9:41 AM'],
  ['2027-01-11T15:41:00Z', 'Jan 11, 9:41 AM'],
])('formats %s as "%s"', (instant, expectedText) => {
  expect(normalizeSpaces(english.formatRelativeTime(instant))).toBe(
    expectedText,
  );
});

it('does not shift a calendar date by the time zone', () => {
  expect(spanish.formatCalendarDate('2027-01-09')).toBe('9 de enero de 2027');
});

it('does not shift a time of day by the time zone', () => {
  expect(normalizeSpaces(english.formatTimeOfDay('14:30'))).toBe('2:30 PM');
});

it('uses US separators in Spanish', () => {
  expect(spanish.formatNumber(12345.678)).toBe('12,345.68');
});

it.each([
  [0, '0 kB'],
  [1, '1 kB'],
  [999_999, '1 MB'],
  [2_600_000, '2.6 MB'],
  [1_500_000_000, '1.5 GB'],
])('formats %i bytes as "%s"', (byteCount, expectedText) => {
  expect(english.formatFileSize(byteCount)).toBe(expectedText);
});
