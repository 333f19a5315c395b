import { findSupportedLanguage, type Language } from '../i18n/languages';
import { usePlatform } from '../platform/PlatformContext';
import { selectLanguageSetting } from '../redux/slices/settingsSlice';
import { useAppSelector } from './useStore';

/** The language chosen in the settings, or else the phone's. */
export function useAppLanguage(): Language {
  const setting = useAppSelector(selectLanguageSetting);
  const { locale } = usePlatform();
  return setting === 'system'
    ? findSupportedLanguage(locale.getLanguageCodes())
    : setting;
}
