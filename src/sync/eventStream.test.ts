import {defer, Subject} from 'rxjs';
import {keepConnected} from './eventStream';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openStream() {
  const connections = [];
  const counters = [];
  const connection = defer(() => {
    connections.push(new Subject());
    return connections.at(-1);
  });
  keepConnected(connection).subscribe(counter => counters.push(counter));
  return {connections, counters};
}

it('reports a dropped connection and reconnects after a delay', () => {
  const {connections, counters} = openStream();
  connections[0].next(1);

  connections[0].error(new Error('Connection reset'));
  expect(connections).toHaveLength(1);
  jest.advanceTimersByTime(2000);
  connections[1].next(2);

  expect(counters).toEqual([1, null, 2]);
});

it('treats two missed heartbeats as a dropped connection', () => {
  const {connections, counters} = openStream();
  connections[0].next(1);

  jest.advanceTimersByTime(35_000);

  expect(counters).toEqual([1, null]);
  expect(connections[0].observed).toBe(false);
});

it('replaces a connection after 15 minutes without reporting a drop', () => {
  const {connections, counters} = openStream();

  for (let heartbeatIndex = 0; heartbeatIndex < 60; heartbeatIndex++) {
    connections[0].next(1);
    jest.advanceTimersByTime(15_000);
  }

  expect(connections).toHaveLength(2);
  expect(counters).not.toContain(null);
});
