import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { WorkInterval } from '../../redux/api';
import { radii, useThemeColors } from '../../themes';
import { getTimelineSegments } from './timelineSegments';

const defaultStartHour = 6;
const defaultEndHour = 21;

interface IntervalTimelineProps {
  workDate: string;
  intervals: readonly WorkInterval[];
  /** The last interval is in progress, so it is drawn up to now and not as a fault. */
  isStillIn?: boolean;
}

/** A day's intervals on one bar. Decorative: the text beside it states the times. */
export function IntervalTimeline({
  workDate,
  intervals,
  isStillIn = false,
}: IntervalTimelineProps): ReactElement {
  const colors = useThemeColors();
  const { toMoment } = useDateFormat();
  const segments = getTimelineSegments(
    intervals.map((interval, index) =>
      isStillIn && index === intervals.length - 1
        ? { ...interval, out: new Date().toISOString() }
        : interval,
    ),
    {
      startMs: toMoment(workDate).hour(defaultStartHour).valueOf(),
      endMs: toMoment(workDate).hour(defaultEndHour).valueOf(),
    },
  );
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      {segments.map(({ offset, width, isUnpaired }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              left: `${offset * 100}%`,
              width: `${Math.max(width, 0) * 100}%`,
              backgroundColor: isUnpaired ? colors.warningFill : colors.primary,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  segment: {
    position: 'absolute',
    height: '100%',
    minWidth: 6,
    borderRadius: radii.pill,
  },
});
