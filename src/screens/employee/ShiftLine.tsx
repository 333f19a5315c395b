import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '../../components/text/Typography';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useShiftText } from '../../hooks/useShiftText';
import type { ShiftDay } from '../../redux/api';
import { joinDetails } from '../../utils/joinDetails';

/** "Morning · 09:00 – 17:00 · 12 min late", or "Day off". */
export function ShiftLine({ shiftDay }: { shiftDay: ShiftDay }): ReactElement {
  const { t } = useTranslation('shifts');
  const { formatTime } = useDateFormat();
  const { formatMinutesLate } = useShiftText();
  const { name, isDayOff, startsAt, endsAt, minutesLate } = shiftDay;
  return (
    <Typography variant="caption" color="textSecondary">
      {isDayOff
        ? t('dayOff')
        : joinDetails(name, `${formatTime(startsAt)} – ${formatTime(endsAt)}`)}
      {minutesLate > 0 && (
        <Typography variant="caption" color="warning">
          {` · ${formatMinutesLate(minutesLate)}`}
        </Typography>
      )}
    </Typography>
  );
}
