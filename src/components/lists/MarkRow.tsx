import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useMarkText } from '../../hooks/useMarkText';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import type { Mark } from '../../redux/api';
import { radii, sizes, spacing, useThemeColors } from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Badge } from '../feedback/Badge';
import { Icon } from '../images/Icon';
import { getMarkPlaceholderIcon } from '../marks/markPlaceholderIcon';
import { Typography } from '../text/Typography';

interface MarkRowProps {
  mark: Mark;
  onPress?(mark: Mark): void;
}

/** One mark in a `Card isList`: photo, type and time, origin, and any correction. */
export function MarkRow({ mark, onPress }: MarkRowProps): ReactElement {
  const { t } = useTranslation('markRow');
  const colors = useThemeColors();
  const { title, origin, correction } = useMarkText(mark);
  const photo = usePhotoSource(mark.photoRef);
  const hasBadges = mark.offline || mark.flags.length > 0;

  const content = (
    <>
      <View
        aria-hidden
        style={[
          styles.photo,
          { backgroundColor: colors.avatar },
          mark.voided && styles.faded,
        ]}
      >
        <Icon icon={getMarkPlaceholderIcon(mark)} color="textSecondary" />
        {photo && <Image source={photo} style={StyleSheet.absoluteFill} />}
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Typography
            variant="bodyStrong"
            color={mark.voided ? 'textSecondary' : 'text'}
            style={mark.voided && styles.struckThrough}
          >
            {title}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {correction ?? origin}
          </Typography>
        </View>
        {hasBadges && (
          <View style={styles.badges}>
            {mark.offline && <Badge label={t('offline')} tone="warning" />}
            {mark.flags.map(flag => (
              <Badge
                key={flag}
                label={t(`flags.${flag}`)}
                tone={mark.needsReview ? 'warning' : 'neutral'}
              />
            ))}
          </View>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress(mark)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  faded: { opacity: 0.5 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { maxWidth: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    maxWidth: '100%',
  },
});
