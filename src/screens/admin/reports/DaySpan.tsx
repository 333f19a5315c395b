import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '../../../components/text/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useShiftText } from '../../../hooks/useShiftText';
import type { DayFlag } from '../../../redux/api';
import { getDayFaults, type WorkDay } from './dayFaults';

/** A day's first in, last out, faults and lateness on one line: "08:45 – missing out". */
export function DaySpan({ day }: { day: WorkDay }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatTime, formatIsoDate } = useDateFormat();
  const { formatMinutesLate } = useShiftText();
  const start = day.intervals.at(0)?.in;
  const end = day.intervals.at(-1)?.out;
  const otherFaults = getDayFaults(day).filter(
    fault =>
      !(fault === 'missing_in' && !start) &&
      !(fault === 'missing_out' && !end && !day.stillIn),
  );

  function renderFault(fault: DayFlag, prefix = ''): ReactElement {
    return (
      <Typography key={fault} variant="caption" color="warning">
        {prefix + t(`faults.${fault}.label`)}
      </Typography>
    );
  }

  function renderEnd(): ReactElement | string {
    if (end) {
      const time = formatTime(end);
      return formatIsoDate(end) > day.workDate ? t('nextDay', { time }) : time;
    }
    return day.stillIn ? (
      <Typography variant="caption" color="success">
        {t('stillIn')}
      </Typography>
    ) : (
      renderFault('missing_out')
    );
  }

  return (
    <Typography variant="caption" color="textSecondary">
      {day.intervals.length === 0 ? (
        t('noMarks')
      ) : (
        <>
          {start ? formatTime(start) : renderFault('missing_in')}
          {' – '}
          {renderEnd()}
          {otherFaults.map(fault => renderFault(fault, ' · '))}
          {day.minutesLate ? (
            <Typography
              variant="caption"
              color="warning"
            >{` · ${formatMinutesLate(day.minutesLate)}`}</Typography>
          ) : null}
        </>
      )}
    </Typography>
  );
}
