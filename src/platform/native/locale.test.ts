import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'es', languageTag: 'es-MX' },
    { languageCode: 'en', languageTag: 'en-US' },
  ],
  getTimeZone: () => 'America/Mexico_City',
  uses24HourClock: () => false,
}));

it('lists language codes without regions, in order of preference', () => {
  expect(locale.getLanguageCodes()).toEqual(['es', 'en']);
});

it("reads the phone's time zone", () => {
  expect(locale.getTimeZone()).toBe('America/Mexico_City');
});

it("reads the phone's clock format", () => {
  expect(locale.uses24HourClock()).toBe(false);
});
