import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import type {GeoPosition} from 'react-native-geolocation-service';
import {LOCATION_TIMEOUT_MS} from '../location';
import type {Location, LocationResult} from '../location';

const MAX_FIX_AGE_MS = 30_000;

const DENIED: LocationResult = {status: 'denied', fix: null};
const UNAVAILABLE: LocationResult = {status: 'unavailable', fix: null};

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  // From Android 12 on, the user may grant the approximate location alone. Each
  // further request for the precise one would pause the activity and its camera.
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return true;
  }
  const statuses = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(statuses).includes('granted');
}

function toLocationResult({coords, timestamp}: GeoPosition): LocationResult {
  // iOS may answer with its last known position. Android does not, and its
  // timestamp is satellite time, which a wrong phone clock would make look old.
  if (Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS) {
    return UNAVAILABLE;
  }
  // A negative accuracy is how iOS marks an invalid position.
  if (coords.accuracy < 0) {
    return UNAVAILABLE;
  }
  return {
    status: 'found',
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
    },
  };
}

async function requestFix(): Promise<LocationResult> {
  if (!(await requestPermission())) {
    return DENIED;
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(toLocationResult(position)),
      ({code}) =>
        resolve(
          code === PositionError.PERMISSION_DENIED ? DENIED : UNAVAILABLE,
        ),
      {
        accuracy: {android: 'high', ios: 'nearestTenMeters'},
        maximumAge: 0,
        timeout: LOCATION_TIMEOUT_MS,
        // Android's dialog about location settings would interrupt typing.
        showLocationDialog: false,
        forceRequestLocation: true,
      },
    ),
  );
}

/** Concurrent callers share a request, since iOS answers only the last prompt. */
let pendingRequest: Promise<LocationResult> | null = null;

export const nativeLocation: Location = {
  getFreshFix() {
    pendingRequest ??= requestFix()
      .catch(() => UNAVAILABLE)
      .finally(() => {
        pendingRequest = null;
      });
    return pendingRequest;
  },
};
