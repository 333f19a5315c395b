import { useTranslation } from 'react-i18next';
import type { CorrectionAction, MarkType } from '../../../../redux/api';

/** The common reasons for a kind of correction. `type` is that of an added mark. */
export function useReasonSuggestions(
  action: CorrectionAction,
  type: MarkType = 'in',
): string[] {
  const { t } = useTranslation('corrections');
  switch (action) {
    case 'add':
      return [t(`reason.forgot.${type}`), t('reason.stationDown')];
    case 'change_time':
      return [t('reason.clockedLate'), t('reason.wrongClock')];
    case 'void':
      return [t('reason.mistake'), t('reason.wrongPerson')];
  }
}
