import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkStatus } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('disables the reachability requests', () => {
  createNetworkStatus();

  const [configuration] = jest.mocked(configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  const [emitState] = jest.mocked(addEventListener).mock.lastCall!;

  emitState({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(expected);
});
