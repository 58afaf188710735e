import NetInfo from '@react-native-community/netinfo';
import {createObservableValue} from '../observableValue';
import type {Connectivity} from '../system';

const PROBE_TIMEOUT_MS = 30_000;

/**
 * A weak signal or a site's Wi-Fi may be connected and still carry nothing, so
 * the phone is online only while Ronda's own server answers a periodic probe.
 */
export function createNativeConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    // An error status also proves that the network works.
    reachabilityTest: async () => true,
  });
  const isOnline = createObservableValue(true);
  // Either value is null while it is unknown.
  NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    isOnline.set(isConnected !== false && isInternetReachable !== false),
  );
  return {isOnline: isOnline.get, subscribe: isOnline.subscribe};
}
