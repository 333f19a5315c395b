import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, sizes, spacing, useThemeColors } from '../../themes';

interface SkeletonProps {
  /** The height of each card above the rows. */
  cardHeights?: number[];
  rowCount?: number;
}

/** The loading state of a screen: cards, then rows with an avatar. */
export function Skeleton({
  cardHeights = [],
  rowCount = 6,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation('common');
  const fill = { backgroundColor: useThemeColors().avatar };
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulse]}
    >
      {cardHeights.map((height, index) => (
        <View key={index} style={[styles.card, fill, { height }]} />
      ))}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.avatar, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  card: { borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { width: 44, height: 44, borderRadius: radii.pill },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '55%', height: 14, borderRadius: radii.pill },
  subtitle: { width: '35%', height: 10, borderRadius: radii.pill },
});
