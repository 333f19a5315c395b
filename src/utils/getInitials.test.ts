import { getInitials } from './getInitials';

it.each([
  ['Amara Okafor', 'AO'],
  ['María de la Cruz', 'MC'],
  ['élodie', 'É'],
  ['  Ravi (Nights) ', 'RN'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
