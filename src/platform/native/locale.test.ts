import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'es', languageTag: 'es-MX' },
    { languageCode: 'en', languageTag: 'en-US' },
  ],
}));

it('lists language codes without regions, in order of preference', () => {
  expect(locale.getLanguageCodes()).toEqual(['es', 'en']);
});
