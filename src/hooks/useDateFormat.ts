import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findSupportedLanguage } from '../i18n/languages';
import { usePlatform } from '../platform/PlatformContext';
import { selectOrgTimeZone } from '../redux/slices/sessionSlice';
import { createDateFormat, type DateFormat } from '../utils/dateFormat';
import { useAppSelector } from './useStore';

/** Formatters in the organisation's time zone. A station, which has no account, passes it. */
export function useDateFormat(timeZone?: string): DateFormat {
  const orgTimeZone = useAppSelector(selectOrgTimeZone);
  const { locale } = usePlatform();
  const { language } = useTranslation().i18n;

  return useMemo(
    () =>
      createDateFormat({
        timeZone: timeZone ?? orgTimeZone ?? locale.getTimeZone(),
        language: findSupportedLanguage([language]),
        uses24HourClock: locale.uses24HourClock(),
      }),
    [timeZone, orgTimeZone, language, locale],
  );
}
