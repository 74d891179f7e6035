import { createFakeNetInfo } from '../../dev/libraries/fakeNetInfo';
import { createNetworkMonitor } from './networkMonitor';

const API_URL = 'https://api.tensehop.test';

it('points the reachability probe at our own server', () => {
  const netInfo = createFakeNetInfo();

  createNetworkMonitor(netInfo, API_URL);

  expect(netInfo.getConfiguration().reachabilityUrl).toBe(`${API_URL}/health`);
});

it.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected %s and isInternetReachable %s to isOnline %s',
  (isConnected, isInternetReachable, expected) => {
    const netInfo = createFakeNetInfo();
    const listener = jest.fn();
    createNetworkMonitor(netInfo, API_URL).subscribe(listener);

    netInfo.setState({ isConnected, isInternetReachable });

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);
