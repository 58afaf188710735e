import {useEffect, useState, useSyncExternalStore} from 'react';
import {useServices} from '../../services';

interface CameraAccess {
  permission: 'pending' | 'granted' | 'denied';
  isAppActive: boolean;
}

/** Asks for the permission once, and reads it again on return from the system's settings. */
export function useCameraAccess(): CameraAccess {
  const {camera, appLifecycle} = useServices();
  const appStatus = useSyncExternalStore(
    appLifecycle.subscribe,
    appLifecycle.getStatus,
  );
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    void Promise.allSettled([
      camera.hasPermission() || camera.requestPermission(),
    ]).then(() => setHasAsked(true));
  }, [camera]);

  const refusal = hasAsked ? 'denied' : 'pending';
  return {
    permission: camera.hasPermission() ? 'granted' : refusal,
    isAppActive: appStatus !== 'background',
  };
}
