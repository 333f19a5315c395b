import type { ReactElement, ReactNode } from 'react';
import { IntervalTimeline } from '../../../components/charts/IntervalTimeline';
import { Card } from '../../../components/layout/Card';
import type { WorkDay } from './dayFaults';
import { DaySpan } from './DaySpan';
import { HoursFigure } from './HoursFigure';

interface DayHoursCardProps {
  day: WorkDay;
  badge?: ReactNode;
}

/** One day's hours, timeline, first in and last out. */
export function DayHoursCard({ day, badge }: DayHoursCardProps): ReactElement {
  return (
    <Card>
      <HoursFigure hours={day.workedHours}>{badge}</HoursFigure>
      <IntervalTimeline
        workDate={day.workDate}
        intervals={day.intervals}
        isStillIn={day.stillIn}
      />
      <DaySpan day={day} />
    </Card>
  );
}
