import {useEffect, useState} from 'react';
import {selectIsOnline} from '../../redux/connectivity/slice';
import {useAppSelector} from '../../redux/hooks';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import {computeBackoffDelay} from '../../sync/backoff';
import type {MediaVariant} from '../../sync/media/mediaPaths';

export interface MediaUri {
  uri: string | null;
  status: 'loading' | 'ready' | 'unavailable';
}

/**
 * Resolves a file on the phone, downloading it if needed. While `isDownloadable`
 * is false, as for a photo that the server has not received, it only looks locally.
 */
export function useMediaUri(
  mediaId: string,
  variant: MediaVariant,
  isDownloadable = true,
): MediaUri {
  const {media} = useSession();
  const {files} = useServices();
  const canDownload = useAppSelector(selectIsOnline) && isDownloadable;
  const [result, setResult] = useState<{mediaId: string; uri: string | null}>();

  useEffect(() => {
    const abortController = new AbortController();
    const {signal} = abortController;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function resolveUri(attemptNumber: number): Promise<void> {
      const loading = canDownload
        ? media.loadFile(mediaId, variant, signal)
        : media.findLocalFile(mediaId, variant);
      const file = await loading.catch(() => null);
      if (signal.aborted) {
        return;
      }
      setResult({mediaId, uri: file && files.getUri(file)});
      if (!file && canDownload) {
        retryTimer = setTimeout(
          () => resolveUri(attemptNumber + 1),
          computeBackoffDelay(attemptNumber),
        );
      }
    }

    void resolveUri(1);
    return () => {
      abortController.abort();
      clearTimeout(retryTimer);
    };
  }, [canDownload, files, media, mediaId, variant]);

  // A recycled list cell must not show its previous photo.
  if (result?.mediaId !== mediaId) {
    return {uri: null, status: 'loading'};
  }
  return {uri: result.uri, status: result.uri ? 'ready' : 'unavailable'};
}
