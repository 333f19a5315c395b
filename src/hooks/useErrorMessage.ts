import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import englishMessages from '../i18n/locales/en/errors.json';
import englishViolations from '../i18n/locales/en/violations.json';
import type { Violation } from '../redux/api';
import { isApiError, type ApiErrorDetails } from '../services/http';

function isTranslatedCode(code: string): code is keyof typeof englishMessages {
  return code in englishMessages;
}

/** Skips a rule that only a later release of the server has. */
function findViolation(
  { violations = {} }: ApiErrorDetails,
  fieldName?: string,
): Violation | undefined {
  const violation: Violation | undefined = fieldName
    ? violations[fieldName]
    : Object.values(violations)[0];
  return violation && violation.rule in englishViolations
    ? violation
    : undefined;
}

/**
 * Returns a function that words any error for the user, by the rule that a field
 * broke or else by its API code. With `fieldName`, the text is for that field.
 */
export function useErrorMessage(): (
  error: unknown,
  fieldName?: string,
) => string {
  const { t } = useTranslation(['errors', 'violations']);
  return useCallback(
    (error, fieldName) => {
      if (!isApiError(error) || !isTranslatedCode(error.code)) {
        return t('unknown');
      }
      const violation = findViolation(error, fieldName);
      if (violation) {
        return t(`violations:${violation.rule}`, { limit: violation.limit });
      }
      return fieldName && error.code === 'validation_failed'
        ? t('field_rejected')
        : t(error.code);
    },
    [t],
  );
}
