import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import type { ReviewItem } from '../../../../redux/api';
import type { CorrectionDraft } from '../../../../services/corrections/correction-draft';

interface LikelyFix {
  label: string;
  draft: CorrectionDraft;
}

/** The correction that probably resolves an item; undefined when accepting it does. */
export function useLikelyFix({
  kind,
  mark,
  suggestedCorrection,
}: ReviewItem): LikelyFix | undefined {
  const { t } = useTranslation(['corrections', 'markRow']);
  const { formatTime, formatDateTime, formatIsoDate } = useDateFormat();
  const at = suggestedCorrection?.at;
  const time =
    at &&
    (formatIsoDate(at) === mark.workDate ? formatTime(at) : formatDateTime(at));

  switch (kind) {
    case 'missing_in':
    case 'missing_out': {
      const type = kind === 'missing_in' ? 'in' : 'out';
      const employee = { id: mark.employeeId, name: mark.employeeName };
      const reason = t(`reason.forgot.${type}`);
      return {
        label: t(time ? 'review.addAt' : 'review.add', {
          type: t(`markRow:types.${type}`),
          time,
        }),
        draft: { action: 'add', employee, type, at: at ?? mark.at, reason },
      };
    }
    case 'long_interval':
      return {
        label: t('actions.change_time'),
        draft: { action: 'change_time', mark },
      };
    case 'flagged_mark':
      return at
        ? {
            label: t('review.changeTo', { time }),
            draft: {
              action: 'change_time',
              mark,
              at,
              reason: t('reason.wrongClock'),
            },
          }
        : undefined;
  }
}
