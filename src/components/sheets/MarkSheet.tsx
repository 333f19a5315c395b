import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useMarkText } from '../../hooks/useMarkText';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import type { Mark } from '../../redux/api';
import { isPhotoDeleted } from '../../services/marks/mark-photo';
import { radii, useThemeColors } from '../../themes';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';
import { Card } from '../layout/Card';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

/** Leaves the buttons above the fold on a small phone. */
const photoHeightShare = 0.27;

interface MarkSheetProps {
  mark: Mark;
  onClose(): void;
  /** Buttons that act on the mark. */
  children?: ReactNode;
}

/** The evidence for one mark: its full photo, origin and time of arrival. */
export function MarkSheet({
  mark,
  onClose,
  children,
}: MarkSheetProps): ReactElement {
  const { t } = useTranslation(['markRow', 'common']);
  const colors = useThemeColors();
  const { formatLongDate, formatShortDate, formatTimeWithSeconds } =
    useDateFormat();
  const { title, origin, correction } = useMarkText(mark);
  const thumbnail = usePhotoSource(mark.photoRef);
  const photo = usePhotoSource(mark.photoRef, 'full') ?? thumbnail;
  const photoHeight = useWindowDimensions().height * photoHeightShare;

  return (
    <Sheet
      title={title}
      description={`${mark.employeeName}\n${formatLongDate(mark.at)}`}
      onClose={onClose}
    >
      {mark.photoRef && (
        <View
          style={[
            styles.photo,
            { height: photoHeight, backgroundColor: colors.avatar },
          ]}
        >
          {photo && (
            <Image
              source={photo}
              alt={t('photo')}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
      {isPhotoDeleted(mark) && (
        <Banner icon={ImageOff} message={t('photoDeleted')} />
      )}
      {children}
      {correction && <Banner message={correction} />}
      <Card isList>
        <ListRow title={t('origin')} value={origin} />
        <ListRow
          title={t(mark.offline ? 'syncedAt' : 'receivedAt')}
          value={`${formatShortDate(mark.receivedAt)}, ${formatTimeWithSeconds(
            mark.receivedAt,
          )}`}
        />
      </Card>
      <Button label={t('common:close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    aspectRatio: 3 / 4,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
