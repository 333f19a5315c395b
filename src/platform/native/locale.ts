import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { LocaleInfo } from '../types';

export const locale: LocaleInfo = {
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  getTimeZone,
  uses24HourClock,
};
