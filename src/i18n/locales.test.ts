import { en } from './locales/en';
import { es } from './locales/es';

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(resource, prefix = '') {
  return Object.entries(resource).reduce((result, [key, value]) => {
    if (typeof value !== 'string') {
      return { ...result, ...listPlaceholders(value, `${prefix}${key}.`) };
    }
    const placeholders = value.match(/\{\{?#?\w+/g) ?? [];
    return { ...result, [prefix + key]: [...new Set(placeholders)].sort() };
  }, {});
}

it('has the same keys in English and Spanish', () => {
  expect(Object.keys(listPlaceholders(es)).sort()).toEqual(
    Object.keys(listPlaceholders(en)).sort(),
  );
});

it('has the same placeholders in English and Spanish', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});
