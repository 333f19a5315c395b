import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { useAppSelector } from '../../../hooks/useStore';
import type { LiveCounts, LiveEntry, LiveStatus } from '../../../redux/api';
import { selectLiveEntries } from '../../../redux/api/liveApi';
import { radii, spacing, useThemeColors } from '../../../themes';
import { liveStatusColors, liveStatuses } from './liveStatuses';

interface LiveCountsCardProps {
  siteId: string | undefined;
  selectedStatus: LiveStatus | undefined;
  onSelectStatus(status: LiveStatus | undefined): void;
  /** Further filters, below the bar. */
  children?: ReactNode;
}

function countStatuses(entries: LiveEntry[] = [], siteId?: string): LiveCounts {
  const counts = { in: 0, out: 0, absent: 0 };
  for (const entry of entries) {
    if (!siteId || entry.siteId === siteId) {
      counts[entry.status] += 1;
    }
  }
  return counts;
}

/** The three counts and their shares. Each count filters the list. */
export function LiveCountsCard({
  siteId,
  selectedStatus,
  onSelectStatus,
  children,
}: LiveCountsCardProps): ReactElement {
  const { t } = useTranslation('live');
  const colors = useThemeColors();
  const entries = useAppSelector(selectLiveEntries);
  const counts = useMemo(
    () => countStatuses(entries, siteId),
    [entries, siteId],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.counts}>
        {liveStatuses.map(status => {
          const isSelected = status === selectedStatus;
          const label = t(`status.${status}`);
          return (
            <Touchable
              key={status}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={`${counts[status]} ${label}`}
              onPress={() => onSelectStatus(isSelected ? undefined : status)}
              style={[
                styles.count,
                isSelected && {
                  backgroundColor: colors.background,
                  borderColor: colors.textSecondary,
                },
              ]}
            >
              <Typography
                variant={counts[status] < 1000 ? 'display' : 'title'}
                color={liveStatusColors[status].count}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.figure}
              >
                {counts[status]}
              </Typography>
              <Typography variant="caption" color="textSecondary">
                {label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
      <View aria-hidden style={styles.bar}>
        {liveStatuses
          .filter(status => counts[status] > 0)
          .map(status => (
            <View
              key={status}
              style={[
                styles.segment,
                {
                  flexGrow: counts[status],
                  backgroundColor: colors[liveStatusColors[status].bar],
                },
              ]}
            />
          ))}
      </View>
      {children}
    </Card>
  );
}

const barHeight = 8;

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.lg },
  counts: { flexDirection: 'row' },
  count: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm - 1,
    paddingBottom: spacing.sm - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  figure: { marginTop: spacing.xs },
  bar: {
    flexDirection: 'row',
    gap: 3,
    height: barHeight,
    marginHorizontal: spacing.sm,
  },
  segment: { minWidth: barHeight, borderRadius: radii.pill },
});
