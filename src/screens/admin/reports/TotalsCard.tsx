import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../../components/charts/BarChart';
import { Badge } from '../../../components/feedback/Badge';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { Card } from '../../../components/layout/Card';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ReportTotals } from '../../../redux/api';
import { HoursFigure } from './HoursFigure';

interface TotalsCardProps {
  /** Undefined while loading. */
  totals: ReportTotals | undefined;
  hasFailed: boolean;
  onRetry(): void;
}

export function TotalsCard({
  totals,
  hasFailed,
  onRetry,
}: TotalsCardProps): ReactElement {
  const { t } = useTranslation('reports');
  const { toMoment, formatShortDate } = useDateFormat();

  if (hasFailed) {
    return <RetryBanner message={t('totalFailed')} onRetry={onRetry} />;
  }
  if (!totals) {
    return <Card style={styles.placeholder} />;
  }

  const { workedHours, missingOutCount, days } = totals;
  const dayDescriptions = days.map(
    day =>
      `${formatShortDate(day.workDate)}: ${t('hours', {
        hours: day.workedHours,
      })}`,
  );
  return (
    <Card>
      <HoursFigure hours={workedHours}>
        {missingOutCount > 0 && (
          <Badge
            tone="warning"
            label={t('missingOutCount', { count: missingOutCount })}
          />
        )}
      </HoursFigure>
      {days.length > 1 && (
        <BarChart
          bars={days.map(day => ({
            label: toMoment(day.workDate).format('D'),
            value: day.workedHours,
          }))}
          summary={t('chart', { days: dayDescriptions.join('; ') })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 180 },
});
