import {act, renderHook} from '@testing-library/react-native';
import {PAGE_SIZE, usePageLimit} from './usePageLimit';

it.each([
  [PAGE_SIZE, 2 * PAGE_SIZE],
  [PAGE_SIZE - 1, PAGE_SIZE],
])(
  'with %d rows loaded, the next limit is %d',
  async (loadedCount, expectedLimit) => {
    const {result} = await renderHook(() => usePageLimit('oak'));

    await act(() => result.current.loadNextPage(loadedCount));

    expect(result.current.limit).toBe(expectedLimit);
  },
);

it('returns to one page for a new query', async () => {
  const {result, rerender} = await renderHook(usePageLimit, {
    initialProps: 'oak',
  });
  await act(() => result.current.loadNextPage(PAGE_SIZE));

  await rerender('elm');

  expect(result.current.limit).toBe(PAGE_SIZE);
});
