import {computeBackoffDelay} from './backoff';

afterEach(() => jest.restoreAllMocks());

it.each([
  [1, 1000, 2000],
  [2, 2000, 4000],
  [5, 16_000, 32_000],
  [5000, 1_800_000, 3_600_000],
])(
  'waits after failure %i between %i and %i ms',
  (failureCount, minimum, maximum) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

    const delays = [
      computeBackoffDelay(failureCount),
      computeBackoffDelay(failureCount),
    ];

    expect(delays).toEqual([minimum, maximum]);
  },
);
