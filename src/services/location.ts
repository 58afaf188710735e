export const LOCATION_TIMEOUT_MS = 20_000;

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
}

export type LocationResult =
  | {status: 'found'; fix: LocationFix}
  | {status: 'denied' | 'unavailable'; fix: null};

export interface Location {
  /**
   * Asks for the permission if needed, then waits up to `LOCATION_TIMEOUT_MS`
   * for a fresh fix. It never returns a cached position and never rejects.
   */
  getFreshFix(): Promise<LocationResult>;
}
