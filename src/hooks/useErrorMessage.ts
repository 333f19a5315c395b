import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import englishMessages from '../i18n/locales/en/errors.json';
import { isApiError } from '../services/http';

function isTranslatedCode(code: string): code is keyof typeof englishMessages {
  return code in englishMessages;
}

/** Returns a function that words any error for the user, by its API code. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    error =>
      isApiError(error) && isTranslatedCode(error.code)
        ? t(error.code)
        : t('unknown'),
    [t],
  );
}
