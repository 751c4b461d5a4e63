import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

/** Emits `netInfoStates` and returns the states that a subscriber received. */
function collectStates(netInfoStates) {
  const states = [];
  createNetwork().subscribe(state => states.push(state));
  netInfoStates.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return states;
}

test('createNetwork turns off the reachability request', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [
    {isConnected: false, details: null},
    {isConnected: false, isMetered: false},
  ],
  [
    {isConnected: null, details: null},
    {isConnected: true, isMetered: false},
  ],
  [
    {isConnected: true, details: {isConnectionExpensive: true}},
    {isConnected: true, isMetered: true},
  ],
])('subscribe maps %j to %j', (netInfoState, expectedState) => {
  expect(collectStates([netInfoState])).toEqual([expectedState]);
});

test('subscribe ignores a change of signal strength', () => {
  const states = collectStates([
    {isConnected: true, details: {strength: 80}},
    {isConnected: true, details: {strength: 40}},
  ]);

  expect(states).toHaveLength(1);
});
