import { useTranslation } from 'react-i18next';
import messages from '../../../../i18n/locales/en/import.json';
import { isApiError } from '../../../../services/http';

function isFileErrorCode(
  code: string,
): code is keyof typeof messages.fileErrors {
  return code in messages.fileErrors;
}

/** Says why a whole file is refused; undefined when the file is not the cause of `error`. */
export function useFileErrorMessage(
  error: unknown,
  isTooLarge: boolean,
): string | undefined {
  const { t } = useTranslation('import');
  if (isTooLarge || (isApiError(error) && error.status === 413)) {
    return t('tooLarge');
  }
  if (isApiError(error) && isFileErrorCode(error.code)) {
    return t(`fileErrors.${error.code}`, {
      row: error.fields?.row,
      column: error.fields?.column,
    });
  }
  return undefined;
}
