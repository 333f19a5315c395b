import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)('triggers %s as %s', (kind, expectedType) => {
  haptics.trigger(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
