import {useCallback, useEffect, useRef, useState} from 'react';
import type {VisitDraft} from '../../../database/drafts/table';
import {type LocationResult, useServices} from '../../../services';
import {useSession} from '../../../session/hooks';
import {useRunnerActions} from '../RunnerContext';

/** A draft reopened later than this has probably left the site, so its pin would be wrong. */
const MAX_LOCATION_DELAY_MS = 4 * 60 * 60 * 1000;

export interface DraftLocation {
  status: LocationResult['status'] | 'searching';
  /** Resolves once the draft has a location or the attempt has failed. */
  requestLocation: () => Promise<void>;
}

/**
 * Takes the location of a new visit in the background: on open, and again on
 * Review so that a second attempt is under way before Submit.
 */
export function useDraftLocation(
  draft: VisitDraft,
  isReviewing: boolean,
): DraftLocation {
  const {location} = useServices();
  const {clock} = useSession();
  const {saveChange} = useRunnerActions();
  const [status, setStatus] = useState<DraftLocation['status']>('searching');
  const pendingRequest = useRef<Promise<void> | null>(null);
  const needsLocation = draft.purpose === 'visit' && draft.lat === null;
  const locationDeadline = draft.startedAt + MAX_LOCATION_DELAY_MS;

  const requestLocation = useCallback(async () => {
    if (!needsLocation) {
      return;
    }
    if (clock.now() > locationDeadline) {
      setStatus('unavailable');
      return;
    }
    pendingRequest.current ??= location.getFreshFix().then(result => {
      const {fix} = result;
      pendingRequest.current = null;
      setStatus(result.status);
      if (fix) {
        const {lat, lng, accuracyM} = fix;
        saveChange(() => ({lat, lng, gpsAccuracyM: accuracyM}));
      }
    });
    await pendingRequest.current;
  }, [needsLocation, locationDeadline, clock, location, saveChange]);

  useEffect(() => {
    void requestLocation();
  }, [requestLocation]);

  useEffect(() => {
    if (isReviewing) {
      void requestLocation();
    }
  }, [isReviewing, requestLocation]);

  return {status: draft.lat === null ? status : 'found', requestLocation};
}
