import {useCallback, useRef} from 'react';
import {getHolderId} from '../../database/media/tables';
import type {PhotoScope} from '../../database/media/tables';
import {editPhotos} from '../../database/media/writes';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import type {Photo} from '../../types';

const MAX_FIX_AGE_MS = 60_000;

type Position = Pick<Photo, 'lat' | 'lng'>;

/**
 * Returns a function that gives the position for a shot without waiting. Shots
 * taken while a fix is being searched for receive it when it arrives.
 */
export function usePhotoLocation(scope: PhotoScope): () => Position {
  const session = useSession();
  const {location} = useServices();
  const latestRequest = useRef<{startedAt: number; position: Position}>(null);

  return useCallback((): Position => {
    if (
      latestRequest.current &&
      session.clock.now() - latestRequest.current.startedAt < MAX_FIX_AGE_MS
    ) {
      return latestRequest.current.position;
    }
    const startedAt = session.clock.now();
    latestRequest.current = {startedAt, position: {lat: null, lng: null}};

    async function applyFreshFix(): Promise<void> {
      const {fix} = await location.getFreshFix();
      if (fix) {
        const position = {lat: fix.lat, lng: fix.lng};
        latestRequest.current = {startedAt, position};
        await session.media.flushCaptures(getHolderId(scope));
        await editPhotos(session, scope, ({source, lat, takenAt}) =>
          source === 'camera' &&
          lat === null &&
          Date.parse(takenAt) >= startedAt
            ? position
            : null,
        );
      }
    }
    applyFreshFix().catch(console.warn);
    return latestRequest.current.position;
  }, [location, scope, session]);
}
