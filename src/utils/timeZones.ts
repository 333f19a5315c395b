import { moment } from './moment';

export interface TimeZoneDescription {
  /** The IANA name: America/New_York */
  name: string;
  /** New York */
  city: string;
  /** The current offset: GMT-05:00 */
  offset: string;
  /** America · GMT-05:00 */
  detail: string;
}

export function isKnownTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function describeTimeZone(name: string): TimeZoneDescription {
  const [city, ...regions] = name.replaceAll('_', ' ').split('/').reverse();
  const offset = `GMT${moment.tz(name).format('Z')}`;
  return { name, city, offset, detail: [...regions, offset].join(' · ') };
}

/** The zones of every country, and UTC, by city. Legacy aliases are left out. */
export function listTimeZones(): TimeZoneDescription[] {
  const countryZoneNames = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([...countryZoneNames, 'UTC'])]
    .map(describeTimeZone)
    .sort((first, second) => (first.city < second.city ? -1 : 1));
}
