import {createNativeConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const NetInfo = jest.requireMock('@react-native-community/netinfo');

function emitState(
  isConnected: boolean | null,
  isInternetReachable: boolean | null,
) {
  NetInfo.addEventListener.mock.lastCall[0]({isConnected, isInternetReachable});
}

it("probes Ronda's own server", () => {
  createNativeConnectivity('https://ronda.test');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://ronda.test/health',
  );
});

it.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'maps connected %s and reachable %s to online %s',
  (isConnected, isReachable, expected) => {
    const connectivity = createNativeConnectivity('https://ronda.test');

    emitState(isConnected, isReachable);

    expect(connectivity.isOnline()).toBe(expected);
  },
);

it('notifies a subscriber of changes only', () => {
  const listener = jest.fn();
  createNativeConnectivity('https://ronda.test').subscribe(listener);

  emitState(false, false);
  emitState(true, null);
  emitState(true, true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
