import { random } from './random';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
  randomUUID: () => 'secure-uuid',
}));

it('fills the requested number of bytes from the secure generator', () => {
  expect(random.getBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

it('takes a UUID from the secure generator', () => {
  expect(random.createUuid()).toBe('secure-uuid');
});
