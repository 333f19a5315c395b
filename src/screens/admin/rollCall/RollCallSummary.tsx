import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { radii, spacing, useThemeColors } from '../../../themes';

export type CheckState = 'missing' | 'safe';

const checkStates: CheckState[] = ['missing', 'safe'];
const countColors = { missing: 'warning', safe: 'success' } as const;

interface RollCallSummaryProps {
  counts: Record<CheckState, number>;
  selectedState: CheckState | undefined;
  onSelectState(state: CheckState | undefined): void;
}

/** The two counts and the progress. Each count filters the list. */
export function RollCallSummary({
  counts,
  selectedState,
  onSelectState,
}: RollCallSummaryProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const colors = useThemeColors();

  return (
    <Card style={styles.card}>
      <View style={styles.counts}>
        {checkStates.map(state => (
          <Touchable
            key={state}
            role="checkbox"
            aria-checked={state === selectedState}
            aria-label={`${counts[state]} ${t(state)}`}
            onPress={() =>
              onSelectState(state === selectedState ? undefined : state)
            }
            style={[
              styles.count,
              state === selectedState && { backgroundColor: colors.background },
            ]}
          >
            <Typography
              variant="display"
              color={counts[state] > 0 ? countColors[state] : 'textSecondary'}
            >
              {counts[state]}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {t(state)}
            </Typography>
          </Touchable>
        ))}
      </View>
      <View
        aria-hidden
        style={[styles.track, { backgroundColor: colors.border }]}
      >
        <View style={{ flex: counts.safe, backgroundColor: colors.primary }} />
        <View style={{ flex: counts.missing }} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
  counts: { flexDirection: 'row' },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    marginHorizontal: spacing.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
