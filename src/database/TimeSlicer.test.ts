import {TimeSlicer} from './TimeSlicer';

beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate']}));
afterEach(() => jest.useRealTimers());

/** Maps three items that each take `itemDurationMs`, and lists them among the idle periods. */
async function listEvents(itemDurationMs) {
  const events = [];
  const slicer = new TimeSlicer({
    async waitForIdle() {
      await new Promise(setImmediate);
      events.push('idle');
    },
  });
  await slicer.yieldIfExpired();
  await slicer.mapItems(['a', 'b', 'c'], item => {
    jest.advanceTimersByTime(itemDurationMs);
    events.push(item);
  });
  return events;
}

it('yields between items once a slice has expired', async () => {
  expect(await listEvents(3)).toEqual(['a', 'b', 'idle', 'c']);
});

it('does not yield within one slice', async () => {
  expect(await listEvents(1)).toEqual(['a', 'b', 'c']);
});

it('maps a single item without waiting, although the slice has expired', async () => {
  const slicer = new TimeSlicer({waitForIdle: () => new Promise(() => {})});
  await slicer.yieldIfExpired();
  jest.advanceTimersByTime(1000);

  expect(await slicer.mapItems([1], item => item + 1)).toEqual([2]);
});
