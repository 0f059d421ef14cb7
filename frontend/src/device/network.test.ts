import NetInfo, { setNetwork } from '../../__mocks__/@react-native-community/netinfo';
import { serverUrl } from './config';
import { watchNetwork } from './network';

test('reachability is asked of our own server only', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${serverUrl}/api/health`,
      useNativeReachability: false,
    }),
  );
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s is online: %s', (isConnected, isInternetReachable, online) => {
  const onChange = jest.fn();
  const stop = watchNetwork(onChange);
  setNetwork({ isConnected, isInternetReachable });
  stop();
  expect(onChange).toHaveBeenLastCalledWith(online);
});
