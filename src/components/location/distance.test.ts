import {computeDistanceMeters, formatDistance} from './distance';

const AUSTIN = {lat: 30.2672, lng: -97.7431};

it('measures 293 km from Austin to Dallas', () => {
  const meters = computeDistanceMeters(AUSTIN, {lat: 32.7767, lng: -96.797});

  expect(meters).toBeCloseTo(293_000, -3);
});

it('has no distance to a site without a location', () => {
  expect(computeDistanceMeters(AUSTIN, {lat: null, lng: null})).toBeNull();
});

it.each([
  [5, '16 ft'],
  [2250, '1.4 mi'],
  [40_000, '25 mi'],
])('formats %d m as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
