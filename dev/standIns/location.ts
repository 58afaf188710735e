import {LOCATION_TIMEOUT_MS} from '../../src/services';
import type {Location} from '../../src/services';
import {getDeviceState, subscribeToDeviceValue} from './deviceState';

function waitForGpsChange(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, LOCATION_TIMEOUT_MS);
    const unsubscribe = subscribeToDeviceValue('gps', stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

export const locationStandIn: Location = {
  async getFreshFix() {
    if (getDeviceState().gps === 'searching') {
      await waitForGpsChange();
    }
    const {gps, locationFix} = getDeviceState();
    if (gps === 'available') {
      return {status: 'found', fix: locationFix};
    }
    return {status: gps === 'denied' ? 'denied' : 'unavailable', fix: null};
  },
};
