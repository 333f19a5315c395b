import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MarkType } from '../../services/marks/mark-rules';
import { fonts, radii, spacing, useThemeColors } from '../../themes';
import { Icon } from '../images/Icon';
import { Typography } from '../text/Typography';
import { TimedResult } from './TimedResult';

/** The screen closes before anybody could scroll to a line below the fold. */
const maxFontScale = 1.4;

interface MarkConfirmationProps {
  type: MarkType;
  employeeName: string;
  time: string;
  siteName: string;
  /** The mark is on this phone and not yet on the server. */
  isQueued: boolean;
  onDone(): void;
}

export function MarkConfirmation({
  type,
  employeeName,
  time,
  siteName,
  isQueued,
  onDone,
}: MarkConfirmationProps): ReactElement {
  const { t } = useTranslation('marking');
  const colors = useThemeColors();
  const typeLabel = t(`type.${type}`);
  return (
    <TimedResult
      icon={Check}
      tone="success"
      announcement={`${typeLabel}, ${employeeName}, ${time}`}
      onDone={onDone}
    >
      <Typography
        role="heading"
        color={type === 'in' ? 'success' : 'text'}
        maxFontSizeMultiplier={1}
        style={styles.type}
      >
        {typeLabel}
      </Typography>
      <Typography
        variant="title"
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {employeeName}
      </Typography>
      <Typography
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.time}
      >
        {time}
      </Typography>
      <View style={[styles.site, { backgroundColor: colors.input }]}>
        <Icon icon={MapPin} size={16} />
        <Typography variant="label" numberOfLines={1} style={styles.siteName}>
          {siteName}
        </Typography>
      </View>
      {isQueued && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('savedOnPhone')}
        </Typography>
      )}
    </TimedResult>
  );
}

const styles = StyleSheet.create({
  type: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 72 },
  time: { fontSize: 26, lineHeight: 34 },
  site: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  siteName: { flexShrink: 1 },
});
