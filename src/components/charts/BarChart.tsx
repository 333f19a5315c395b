import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useThemeColors } from '../../themes';
import { Typography } from '../text/Typography';

const chartHeight = 72;
const minBarHeight = 4;
const maxLabelCount = 14;

export interface Bar {
  label: string;
  value: number;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** What a screen reader says in place of the chart. */
  summary: string;
}

export function BarChart({ bars, summary }: BarChartProps): ReactElement {
  const colors = useThemeColors();
  const maxValue = Math.max(...bars.map(bar => bar.value));
  const labelInterval = Math.ceil(bars.length / maxLabelCount);
  const gap = bars.length > maxLabelCount ? 2 : spacing.xs;
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={[styles.chart, { gap }]}
    >
      {bars.map(({ label, value }, index) => {
        const height = value > 0 ? (value / maxValue) * chartHeight : 0;
        const bar = {
          height: Math.max(minBarHeight, height),
          backgroundColor: value > 0 ? colors.primary : colors.border,
        };
        return (
          <View key={index} style={styles.column}>
            <View style={[styles.bar, bar]} />
            <Typography
              variant="small"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
              style={styles.label}
            >
              {index % labelInterval === 0 ? label : ''}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: chartHeight + 20 },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { width: '100%', maxWidth: 38, borderRadius: 5 },
  label: { width: 40, height: 16, fontSize: 11 },
});
