import {useEffect, useState} from 'react';
import {computeDistanceMeters} from '../../components/location/distance';
import type {SiteRow} from '../../database/customers/table';
import {editSite} from '../../database/customers/writes';
import type {WriteContext} from '../../database/writeContext';
import {type Location, type LocationFix, useServices} from '../../services';

/** An approximate location, which a user can choose to grant, is off by kilometers. */
const MAX_ACCURACY_METERS = 250;

export interface SiteDistance {
  site: SiteRow;
  /** Infinity when the site or the phone has no location. */
  distanceMeters: number;
}

export async function findPreciseFix(
  location: Location,
): Promise<LocationFix | null> {
  const {fix} = await location.getFreshFix();
  return fix && fix.accuracyM <= MAX_ACCURACY_METERS ? fix : null;
}

/** Returns the phone's location once it is known. It requests none unless `isEnabled`. */
export function usePreciseFix(isEnabled: boolean): LocationFix | null {
  const {location} = useServices();
  const [fix, setFix] = useState<LocationFix | null>(null);

  useEffect(() => {
    if (isEnabled) {
      void findPreciseFix(location).then(setFix);
    }
  }, [isEnabled, location]);

  return fix;
}

/** Gives a site the phone's location when that arrives, also after the screen has closed. */
export async function locateSite(
  context: WriteContext,
  location: Location,
  siteId: string,
): Promise<void> {
  const fix = await findPreciseFix(location);
  if (fix) {
    await editSite(context, siteId, {lat: fix.lat, lng: fix.lng});
  }
}

/** Returns the nearest sites first. Sites without a distance keep their order. */
export function sortSitesByDistance(
  sites: SiteRow[],
  fix: LocationFix | null,
): SiteDistance[] {
  return sites
    .map(site => ({
      site,
      distanceMeters:
        (fix && computeDistanceMeters(fix, site.record)) ?? Infinity,
    }))
    .sort((left, right) => left.distanceMeters - right.distanceMeters || 0);
}
