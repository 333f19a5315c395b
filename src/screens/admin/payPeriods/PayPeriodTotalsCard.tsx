import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/feedback/Badge';
import { Card } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { useAccount } from '../../../hooks/useAccount';
import type { PayPeriodTotals } from '../../../redux/api';
import { radii, spacing, useThemeColors } from '../../../themes';
import { HoursFigure } from '../reports/HoursFigure';

export function PayPeriodTotalsCard({
  totals,
}: {
  totals: PayPeriodTotals;
}): ReactElement {
  const { t } = useTranslation('payPeriods');
  const { overtimeThresholdHours } = useAccount().org;
  const { totalHours, overtimeHours, incompleteDayCount } = totals;
  return (
    <Card>
      <HoursFigure hours={totalHours}>
        {incompleteDayCount > 0 && (
          <Badge
            tone="warning"
            label={t('incompleteDayCount', { count: incompleteDayCount })}
          />
        )}
      </HoursFigure>
      {(overtimeThresholdHours > 0 || overtimeHours > 0) && (
        <HoursSplit totals={totals} />
      )}
    </Card>
  );
}

function HoursSplit({ totals }: { totals: PayPeriodTotals }): ReactElement {
  const { t } = useTranslation(['payPeriods', 'reports']);
  const colors = useThemeColors();
  const parts = [
    { label: t('regular'), hours: totals.regularHours, fill: colors.primary },
    {
      label: t('overtime.label'),
      hours: totals.overtimeHours,
      fill: colors.warningFill,
    },
  ];
  return (
    <>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ hours }) => hours > 0)
          .map(({ label, hours, fill }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: hours, backgroundColor: fill },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, hours, fill }) => (
          <View key={label} accessible style={styles.part}>
            <Typography variant="heading">
              {t('reports:hoursValue', { hours })}
            </Typography>
            <View style={styles.key}>
              <View style={[styles.segment, { backgroundColor: fill }]} />
              <Typography variant="caption" color="textSecondary">
                {label}
              </Typography>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 8, height: 8, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  part: { flexGrow: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
