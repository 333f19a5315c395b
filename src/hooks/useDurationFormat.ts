import { useTranslation } from 'react-i18next';

interface DurationFormat {
  /** 8:05 */
  formatShortDuration(minuteCount: number): string;
  /** 8 h 5 min */
  formatLongDuration(minuteCount: number): string;
}

/** Whole minutes, so that a total of days equals the sum of what its days show. */
export function convertToMinutes(secondCount: number): number {
  return Math.floor(secondCount / 60);
}

export function useDurationFormat(): DurationFormat {
  const { t } = useTranslation('employee');
  return {
    formatShortDuration: minuteCount =>
      `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(
        2,
        '0',
      )}`,
    formatLongDuration: minuteCount =>
      t('duration', {
        hours: Math.floor(minuteCount / 60),
        minutes: minuteCount % 60,
      }),
  };
}
