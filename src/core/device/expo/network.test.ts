import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

test('turns off the reachability probe, which would call a third party', () => {
  createNetwork();

  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reports only changes of the connection, and treats an unknown one as online', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const reportState = netInfo.addEventListener.mock.lastCall[0];

  [null, true, false, false, true].forEach((isConnected) =>
    reportState({ isConnected, isInternetReachable: false }),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
