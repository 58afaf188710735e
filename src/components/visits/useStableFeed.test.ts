import {renderHook} from '@testing-library/react-native';
import type {VisitListItem} from '../../database/visits/queries';
import {useStableFeed} from './useStableFeed';

type FeedArguments = Parameters<typeof useStableFeed>;

function buildItems(...times: number[]) {
  return times.map(
    submittedAt =>
      ({visit: {id: `visit-${submittedAt}`, submittedAt}}) as VisitListItem,
  );
}

function renderScrolledFeed(items: VisitListItem[]) {
  return renderHook((args: FeedArguments) => useStableFeed(...args), {
    initialProps: ['all', items, true],
  });
}

it('withholds a new visit and a late one, but appends an older page', async () => {
  const {result, rerender} = await renderScrolledFeed(buildItems(4, 2));

  await rerender(['all', buildItems(5, 4, 3, 2, 1), true]);

  expect(result.current).toEqual({
    items: buildItems(4, 2, 1),
    withheldCount: 2,
  });
});

it('keeps the shown visits when arrivals push them off the loaded page', async () => {
  const {result, rerender} = await renderScrolledFeed(buildItems(2, 1));

  await rerender(['all', buildItems(4, 3), true]);

  expect(result.current.items).toEqual(buildItems(2, 1));
});

it('shows the withheld visits at the top of the list', async () => {
  const {result, rerender} = await renderScrolledFeed(buildItems(1));
  const items = buildItems(2, 1);
  await rerender(['all', items, true]);

  await rerender(['all', items, false]);

  expect(result.current).toEqual({items, withheldCount: 0});
});

it('withholds nothing from another query', async () => {
  const {result, rerender} = await renderScrolledFeed(buildItems(1));

  await rerender(['today', buildItems(2), true]);

  expect(result.current.items).toEqual(buildItems(2));
});
