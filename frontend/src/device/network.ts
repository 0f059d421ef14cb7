import NetInfo from '@react-native-community/netinfo';
import { serverUrl } from './config';

// Left alone, NetInfo polls a Google host, and trusts Android's own check of one.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/api/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.status === 200,
  useNativeReachability: false,
});

/** Reports the present state and each change. Unknown counts as online. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}
