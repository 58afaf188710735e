import {type ReactElement, useEffect} from 'react';
import {useSubjectValue} from '../../hooks/useSubjectValue';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import {LockScreen} from './LockScreen';
import {WindowOverlay} from './WindowOverlay';

/** Hides the screens, which stay mounted, while the app is locked or in the app switcher. */
export function AppLockOverlay(): ReactElement | null {
  const {appSwitcher} = useServices();
  const state = useSubjectValue(useSession().appLock.state);
  const {isEnabled, isLocked, isAppActive} = state;
  useEffect(() => {
    appSwitcher.setContentHidden(isEnabled);
    return () => appSwitcher.setContentHidden(false);
  }, [appSwitcher, isEnabled]);

  return isEnabled && (isLocked || !isAppActive) ? (
    <WindowOverlay>
      <LockScreen state={state} />
    </WindowOverlay>
  ) : null;
}
