import { FlashList } from '@shopify/flash-list';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../../components/feedback/EmptyState';
import { RetryBanner } from '../../../../components/feedback/RetryBanner';
import { Skeleton } from '../../../../components/feedback/Skeleton';
import { PeriodSwitcher } from '../../../../components/inputs/PeriodSwitcher';
import { Card } from '../../../../components/layout/Card';
import { Section } from '../../../../components/layout/Section';
import { MarkRow } from '../../../../components/lists/MarkRow';
import { PullToRefresh } from '../../../../components/lists/PullToRefresh';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { useToday } from '../../../../hooks/useToday';
import type { Mark } from '../../../../redux/api';
import { sizes, spacing } from '../../../../themes';
import { isoDatePattern } from '../../../../utils/dateFormat';
import { MarkActionsSheet } from '../../corrections/MarkActionsSheet';
import { useMarkHistory, type HistoryDay } from './useMarkHistory';

const periodDayCount = 30;

interface MarkHistoryProps {
  employeeId: string;
  /** Scrolls above the history. */
  children: ReactNode;
}

/** An employee's marks by day, one period at a time. */
export function MarkHistory({
  employeeId,
  children,
}: MarkHistoryProps): ReactElement {
  const { t } = useTranslation(['employees', 'common']);
  const getErrorMessage = useErrorMessage();
  const { toMoment, formatDate, formatShortDate, formatLongDate } =
    useDateFormat();
  const today = useToday();
  const [periodIndex, setPeriodIndex] = useState(0);
  const [openMark, setOpenMark] = useState<Mark>();
  const getDateBefore = (dayCount: number): string =>
    toMoment(today).subtract(dayCount, 'days').format(isoDatePattern);
  const to = getDateBefore(periodIndex * periodDayCount);
  const from = getDateBefore((periodIndex + 1) * periodDayCount - 1);
  const { days, error, refetch } = useMarkHistory(employeeId, from, to);

  function renderDay({
    workDate,
    marks,
    workedHours,
  }: HistoryDay): ReactElement {
    return (
      <View style={styles.day}>
        <Section
          title={
            workDate === today ? t('common:today') : formatLongDate(workDate)
          }
          detail={
            workedHours ? t('history.hours', { hours: workedHours }) : undefined
          }
        >
          <Card isList>
            {marks.map(mark => (
              <MarkRow key={mark.id} mark={mark} onPress={setOpenMark} />
            ))}
          </Card>
        </Section>
      </View>
    );
  }

  function renderPlaceholder(): ReactElement | null {
    if (days) {
      return <EmptyState icon={CalendarX} title={t('history.empty')} />;
    }
    return error ? null : <Skeleton rowCount={3} />;
  }

  return (
    <>
      <FlashList
        data={days}
        keyExtractor={({ workDate }) => workDate}
        renderItem={({ item }) => renderDay(item)}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <PeriodSwitcher
              title={
                periodIndex === 0
                  ? t('history.latest', { dayCount: periodDayCount })
                  : `${formatShortDate(from)} – ${formatDate(to)}`
              }
              hasNext={periodIndex > 0}
              onPrevious={() => setPeriodIndex(periodIndex + 1)}
              onNext={() => setPeriodIndex(periodIndex - 1)}
            />
            {error !== undefined && (
              <RetryBanner message={getErrorMessage(error)} onRetry={refetch} />
            )}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
      />
      {openMark && (
        <MarkActionsSheet
          mark={openMark}
          onClose={() => setOpenMark(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xs,
  },
  day: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
});
