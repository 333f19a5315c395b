import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/text/Typography';
import { spacing } from '../../../themes';

interface HoursFigureProps {
  hours: number;
  /** Badges, shown opposite the figure. */
  children?: ReactNode;
}

/** The large number of hours at the top of a card. */
export function HoursFigure({
  hours,
  children,
}: HoursFigureProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <View style={styles.row}>
      <View style={styles.figure}>
        <Typography variant="display">{t('hoursValue', { hours })}</Typography>
        <Typography variant="caption" color="textSecondary">
          {t('hoursUnit')}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
