/** Returns "30.2672, -97.7431". Four decimals resolve about 11 meters. */
export function formatCoordinates(
  lat: number,
  lng: number,
  decimalCount = 4,
): string {
  return `${lat.toFixed(decimalCount)}, ${lng.toFixed(decimalCount)}`;
}
