import {getDeviceState, subscribeToDeviceValue} from './deviceState';

function failRequest(request: XMLHttpRequest): void {
  request.dispatchEvent(new ProgressEvent('error'));
  request.abort();
}

/**
 * Fails every `XMLHttpRequest`, also those in flight, while the phone has no
 * signal. API calls, transfers and the event stream all use that class, and the
 * page's own scripts and fonts do not.
 */
export function installSignalSimulation(): void {
  const openRequests = new Set<XMLHttpRequest>();

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (!getDeviceState().isOnline) {
        setTimeout(() => failRequest(this));
        return;
      }
      openRequests.add(this);
      this.addEventListener('loadend', () => openRequests.delete(this));
      super.send(body);
    }
  };

  subscribeToDeviceValue('isOnline', isOnline => {
    if (!isOnline) {
      openRequests.forEach(failRequest);
    }
  });
}
