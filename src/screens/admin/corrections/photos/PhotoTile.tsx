import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../../components/buttons/Touchable';
import { getMarkPlaceholderIcon } from '../../../../components/marks/markPlaceholderIcon';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import type { Mark } from '../../../../redux/api';
import { isPhotoDeleted } from '../../../../services/marks/mark-photo';
import { spacing } from '../../../../themes';
import { joinDetails } from '../../../../utils/joinDetails';
import { FacePhoto } from '../FacePhoto';

interface PhotoTileProps {
  mark: Mark;
  onPress(mark: Mark): void;
}

export function PhotoTile({ mark, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('markRow');
  const { formatTime } = useDateFormat();
  const details = `${t(`types.${mark.type}`)} ${formatTime(mark.at)}`;
  return (
    <Touchable
      aria-label={joinDetails(
        mark.employeeName,
        details,
        isPhotoDeleted(mark) ? t('photoDeleted') : undefined,
        mark.voided ? t('voided') : undefined,
      )}
      onPress={() => onPress(mark)}
      style={styles.tile}
    >
      <FacePhoto
        photoRef={mark.photoRef}
        placeholderIcon={getMarkPlaceholderIcon(mark)}
        style={[styles.photo, mark.voided && styles.faded]}
      />
      <Typography variant="small" numberOfLines={1}>
        {mark.employeeName}
      </Typography>
      <Typography
        variant="small"
        color="textSecondary"
        style={mark.voided && styles.struckThrough}
      >
        {details}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  photo: { marginBottom: spacing.xs },
  faded: { opacity: 0.4 },
  struckThrough: { textDecorationLine: 'line-through' },
});
