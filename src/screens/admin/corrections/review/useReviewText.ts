import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import type { MarkFlag, ReviewItem } from '../../../../redux/api';
import { moment } from '../../../../utils/moment';

type ReviewFlag = Exclude<MarkFlag, 'type_changed'>;

/** Most serious first. */
const reviewFlags: ReviewFlag[] = [
  'pending_review',
  'clock_skew',
  'late_sync',
  'unverified_time',
];

interface ReviewText {
  /** The main cause, in two or three words. */
  label: string;
  /** Every cause, in full sentences. */
  explanation: string;
}

export function useReviewText({ kind, mark }: ReviewItem): ReviewText {
  const { t, i18n } = useTranslation(['corrections', 'markRow']);
  const { formatTime, formatDateTime } = useDateFormat();

  function explainFlag(flag: ReviewFlag): string {
    switch (flag) {
      case 'pending_review':
        return t('review.causes.pending_review', {
          cause: t(
            `markRow:reviewCauses.${mark.reviewCause ?? 'day_corrected'}`,
          ),
        });
      case 'clock_skew': {
        const skewSeconds = mark.clockSkewSeconds ?? 0;
        const duration = moment
          .duration(skewSeconds, 'seconds')
          .locale(i18n.language)
          .humanize();
        return t(
          skewSeconds > 0
            ? 'review.causes.clockFast'
            : 'review.causes.clockSlow',
          { duration },
        );
      }
      case 'late_sync':
      case 'unverified_time':
        return t(`review.causes.${flag}`, {
          time: formatDateTime(mark.receivedAt),
        });
    }
  }

  if (kind !== 'flagged_mark') {
    return {
      label: t(`review.kinds.${kind}`),
      explanation: t(`review.causes.${kind}`, { time: formatTime(mark.at) }),
    };
  }
  const flags = reviewFlags.filter(flag => mark.flags.includes(flag));
  return {
    label: t(`markRow:flags.${flags[0]}`),
    explanation: flags.map(explainFlag).join(' '),
  };
}
