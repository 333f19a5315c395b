import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDateFormat } from '../../hooks/useDateFormat';
import {
  convertToMinutes,
  useDurationFormat,
} from '../../hooks/useDurationFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ReportRow } from '../../redux/api';
import { radii, spacing, useThemeColors } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { IntervalTimeline } from '../charts/IntervalTimeline';
import { Typography } from '../text/Typography';

interface DayCardProps {
  workDate: string;
  /** Undefined for a day without marks. */
  day: ReportRow | undefined;
  /** A line of text under the timeline. */
  caption?: ReactNode;
  /** `Badge`s under the timeline. */
  badges?: ReactElement[];
  /** Shown while the card is expanded. */
  children: ReactNode;
}

/** Whether an IN or an OUT is missing, apart from the OUT of an interval in progress. */
function hasMissingMark({ intervals, stillIn }: ReportRow): boolean {
  return (stillIn ? intervals.slice(0, -1) : intervals).some(
    interval => !interval.in || !interval.out,
  );
}

/** One work date: a coloured edge, the date, the times and the total. A press expands it. */
export function DayCard({
  workDate,
  day,
  caption,
  badges = [],
  children,
}: DayCardProps): ReactElement {
  const colors = useThemeColors();
  const { toMoment, formatWeekday } = useDateFormat();
  const { formatShortDuration } = useDurationFormat();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const markedColor =
    day && hasMissingMark(day) ? colors.warningFill : colors.primary;

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <View
        style={[
          styles.edge,
          { backgroundColor: day ? markedColor : colors.border },
        ]}
      />
      <View style={styles.body}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <View
            style={[
              styles.date,
              isLargeText && styles.wideDate,
              { borderColor: colors.border },
            ]}
          >
            <Typography variant="heading" style={styles.dayOfMonth}>
              {toMoment(workDate).date()}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {formatWeekday(workDate)}
            </Typography>
          </View>
          <View style={styles.details}>
            <View style={styles.times}>
              <DayTimes day={day} />
              {day && (
                <Typography variant="bodyStrong">
                  {formatShortDuration(convertToMinutes(day.workedSeconds))}
                </Typography>
              )}
            </View>
            <IntervalTimeline
              workDate={workDate}
              intervals={day?.intervals ?? []}
              isStillIn={day?.stillIn}
            />
            {caption}
            {badges.length > 0 && <View style={styles.badges}>{badges}</View>}
          </View>
        </Touchable>
        {isExpanded && (
          <Animated.View
            entering={FadeIn.duration(150)}
            style={[styles.expansion, { borderColor: colors.border }]}
          >
            {children}
          </Animated.View>
        )}
      </View>
    </View>
  );
}

function DayTimes({ day }: Pick<DayCardProps, 'day'>): ReactElement {
  const { t } = useTranslation('employee');
  const { formatTime } = useDateFormat();
  if (!day) {
    return <Typography color="textSecondary">{t('day.noMarks')}</Typography>;
  }
  const start = day.intervals.at(0)?.in;
  const end = day.intervals.at(-1)?.out;
  const openEnd = day.stillIn ? (
    <Typography color="success">{t('day.stillIn')}</Typography>
  ) : (
    <Typography color="warning">{t('day.missingOut')}</Typography>
  );
  const hasGapBetweenEnds =
    start && (end || day.stillIn) && hasMissingMark(day);
  return (
    <Typography style={styles.range}>
      {start ? (
        formatTime(start)
      ) : (
        <Typography color="warning">{t('day.missingIn')}</Typography>
      )}
      {' – '}
      {end ? formatTime(end) : openEnd}
      {hasGapBetweenEnds && (
        <Typography color="warning">{` · ${t('day.missingMark')}`}</Typography>
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radii.card, overflow: 'hidden' },
  edge: { width: 5 },
  body: { flex: 1 },
  summary: { flexDirection: 'row', paddingVertical: spacing.md },
  date: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 60,
    paddingHorizontal: spacing.xs,
    borderRightWidth: 1,
  },
  wideDate: { minWidth: 76 },
  dayOfMonth: { lineHeight: 24 },
  details: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  range: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  expansion: {
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
