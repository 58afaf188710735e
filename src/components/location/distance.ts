import {formatNumber} from '../../forms/formatNumber';

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
const MAX_DISTANCE_IN_FEET = 1000;
const MAX_MILES_WITH_DECIMAL = 10;

export interface Coordinates {
  lat: number | null;
  lng: number | null;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, or null when a coordinate is null. */
export function computeDistanceMeters(
  origin: Coordinates,
  target: Coordinates,
): number | null {
  if (
    origin.lat === null ||
    origin.lng === null ||
    target.lat === null ||
    target.lng === null
  ) {
    return null;
  }
  const haversine =
    Math.sin(toRadians(target.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(target.lat)) *
      Math.sin(toRadians(target.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns "120 ft" or "1.4 mi". The symbols are the same in both languages. */
export function formatDistance(meters: number): string {
  const feet = meters / METERS_PER_FOOT;
  const miles = feet / FEET_PER_MILE;
  return feet < MAX_DISTANCE_IN_FEET
    ? `${formatNumber(feet, 0)} ft`
    : `${formatNumber(miles, miles < MAX_MILES_WITH_DECIMAL ? 1 : 0)} mi`;
}
