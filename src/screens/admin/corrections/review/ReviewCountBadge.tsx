import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../../components/text/Typography';
import { useGetReviewCountQuery } from '../../../../redux/api';
import { radii, spacing, useThemeColors } from '../../../../themes';

const maxShownCount = 99;
/** An open IN becomes a missing out when its workday ends, which no event announces. */
const pollingIntervalMs = 5 * 60_000;

/** The number of items to review, over the icon of the Corrections tab. */
export function ReviewCountBadge(): ReactElement | null {
  const { t } = useTranslation('corrections');
  const backgroundColor = useThemeColors().warningFill;
  const { data } = useGetReviewCountQuery(undefined, {
    pollingInterval: pollingIntervalMs,
  });
  if (!data?.count) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={t('review.count', { count: data.count })}
      style={[styles.badge, { backgroundColor }]}
    >
      <Typography
        variant="small"
        color="onPrimary"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {data.count > maxShownCount ? `${maxShownCount}+` : data.count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
