import {PermissionsAndroid, Platform} from 'react-native';
import {nativeLocation} from './location';

jest.mock('react-native-geolocation-service', () => ({
  PositionError: {PERMISSION_DENIED: 1},
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const {getCurrentPosition, requestAuthorization} = jest.requireMock(
  'react-native-geolocation-service',
);

function mockPosition(ageMinutes: number, accuracy = 8) {
  getCurrentPosition.mockImplementation(
    (onSuccess: (position: object) => void) =>
      onSuccess({
        coords: {latitude: 30.2, longitude: -97.7, accuracy},
        timestamp: Date.now() - ageMinutes * 60_000,
      }),
  );
}

function mockAndroidPermissions(fine: string, coarse: string) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  (
    jest.spyOn(PermissionsAndroid, 'requestMultiple') as jest.SpyInstance
  ).mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

beforeEach(() => {
  jest.restoreAllMocks();
  requestAuthorization.mockReset().mockResolvedValue('granted');
  mockPosition(0);
});

it('returns a fresh fix', async () => {
  expect(await nativeLocation.getFreshFix()).toEqual({
    status: 'found',
    fix: {lat: 30.2, lng: -97.7, accuracyM: 8},
  });
});

it('allows no cached position and waits 20 seconds', async () => {
  await nativeLocation.getFreshFix();

  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
    maximumAge: 0,
    timeout: 20_000,
  });
});

it('discards a 40 minute old position from iOS', async () => {
  mockPosition(40);

  expect(await nativeLocation.getFreshFix()).toEqual({
    status: 'unavailable',
    fix: null,
  });
});

it('discards a position that iOS marks as invalid', async () => {
  mockPosition(0, -1);

  expect((await nativeLocation.getFreshFix()).status).toBe('unavailable');
});

it('keeps a fix on an Android phone whose clock is fast', async () => {
  mockAndroidPermissions('granted', 'granted');
  mockPosition(40);

  expect((await nativeLocation.getFreshFix()).status).toBe('found');
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('maps error code %i to %s', async (code, expectedStatus) => {
  getCurrentPosition.mockImplementation(
    (_onSuccess: unknown, onError: (error: object) => void) => onError({code}),
  );

  expect((await nativeLocation.getFreshFix()).status).toBe(expectedStatus);
});

it.each(['denied', 'disabled', 'restricted'])(
  'maps authorization %s on iOS to denied',
  async authorization => {
    requestAuthorization.mockResolvedValue(authorization);

    expect((await nativeLocation.getFreshFix()).status).toBe('denied');
  },
);

it.each([
  ['granted', 'found'],
  ['never_ask_again', 'denied'],
])(
  'maps approximate location %s on Android to %s',
  async (coarse, expectedStatus) => {
    mockAndroidPermissions('denied', coarse);

    expect((await nativeLocation.getFreshFix()).status).toBe(expectedStatus);
  },
);

it('does not prompt again once Android has granted the approximate location', async () => {
  mockAndroidPermissions('denied', 'granted');
  jest.mocked(PermissionsAndroid.check).mockResolvedValue(true);

  const result = await nativeLocation.getFreshFix();

  expect(result.status).toBe('found');
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

it('does not reject when the permission request fails', async () => {
  requestAuthorization.mockRejectedValue(new Error('Native module failure'));

  expect((await nativeLocation.getFreshFix()).status).toBe('unavailable');
});

it('prompts once for concurrent callers', async () => {
  await Promise.all([
    nativeLocation.getFreshFix(),
    nativeLocation.getFreshFix(),
  ]);

  expect(requestAuthorization).toHaveBeenCalledTimes(1);
});
