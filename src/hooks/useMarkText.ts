import { useTranslation } from 'react-i18next';
import type { Mark } from '../redux/api';
import { useDateFormat } from './useDateFormat';

interface MarkText {
  /** IN · 08:58:12 */
  title: string;
  /** The station's name, or the kind of source. */
  origin: string;
  /** Who added or voided the mark and why, or why it is held for review. */
  correction: string | undefined;
}

export function useMarkText(mark: Mark): MarkText {
  const { t } = useTranslation('markRow');
  const { formatTimeWithSeconds } = useDateFormat();

  function describeCorrection(): string | undefined {
    const { correctedBy: author, reason } = mark;
    if (author && (mark.voided || mark.source === 'admin')) {
      return t(mark.voided ? 'voidedBy' : 'addedBy', { author, reason });
    }
    if (mark.voided) {
      return mark.reviewCause
        ? t(`reviewCauses.${mark.reviewCause}`)
        : t('voided');
    }
    return undefined;
  }

  return {
    title: `${t(`types.${mark.type}`)} · ${formatTimeWithSeconds(mark.at)}`,
    origin: mark.deviceName ?? t(`sources.${mark.source}`),
    correction: describeCorrection(),
  };
}
