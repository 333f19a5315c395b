import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../../components/buttons/Touchable';
import { Badge } from '../../../../components/feedback/Badge';
import { Icon, type IconComponent } from '../../../../components/images/Icon';
import { Card } from '../../../../components/layout/Card';
import { getMarkPlaceholderIcon } from '../../../../components/marks/markPlaceholderIcon';
import { RowTitle } from '../../../../components/text/RowTitle';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import type { ReviewItem } from '../../../../redux/api';
import { spacing } from '../../../../themes';
import { joinDetails } from '../../../../utils/joinDetails';
import { FacePhoto } from '../FacePhoto';
import { useOpenWorkDay } from '../useOpenWorkDay';
import { ReviewActions } from './ReviewActions';
import { getItemKey } from './reviewItems';
import { useReviewText } from './useReviewText';

interface ReviewCardProps {
  item: ReviewItem;
  /** Given while the list is selecting items, when the card is a checkbox. */
  selection?: { isSelected: boolean; onToggle(): void };
}

export function ReviewCard({ item, selection }: ReviewCardProps): ReactElement {
  const { mark, enrolledPhotoRef } = item;
  const { t } = useTranslation(['corrections', 'markRow']);
  const { formatTime } = useDateFormat();
  const openWorkDay = useOpenWorkDay();
  const { label, explanation } = useReviewText(item);
  const isLargeText = useIsLargeText();
  const selectionIcon = selection?.isSelected ? CircleCheck : Circle;

  return (
    <Card style={styles.card}>
      <Touchable
        role={selection ? 'checkbox' : 'button'}
        aria-checked={selection?.isSelected}
        android_ripple={null}
        onPress={selection?.onToggle ?? (() => openWorkDay(mark))}
        style={styles.summary}
      >
        <View style={styles.row}>
          <View style={styles.texts}>
            <RowTitle>{mark.employeeName}</RowTitle>
            <Typography variant="caption" color="textSecondary">
              {joinDetails(
                t(`markRow:types.${mark.type}`),
                formatTime(mark.at),
                mark.deviceName ?? t(`markRow:sources.${mark.source}`),
              )}
            </Typography>
          </View>
          <Icon
            icon={selection ? selectionIcon : ChevronRight}
            size={22}
            color={selection?.isSelected ? 'success' : 'textSecondary'}
          />
        </View>
        <View style={styles.evidence}>
          {mark.source !== 'admin' && (
            <View style={styles.photos}>
              <CaptionedPhoto
                photoRef={mark.photoRef}
                placeholderIcon={getMarkPlaceholderIcon(mark)}
                caption={t(
                  mark.photoRef ? 'review.markPhoto' : 'markRow:photoDeleted',
                )}
              />
              {enrolledPhotoRef && (
                <CaptionedPhoto
                  photoRef={enrolledPhotoRef}
                  caption={t('review.enrolledPhoto')}
                />
              )}
            </View>
          )}
          <View style={[styles.cause, isLargeText && styles.wideCause]}>
            <Badge tone="warning" label={label} />
            <Typography variant="caption">{explanation}</Typography>
          </View>
        </View>
      </Touchable>
      {!selection && <ReviewActions key={getItemKey(item)} item={item} />}
    </Card>
  );
}

interface CaptionedPhotoProps {
  photoRef: string | null;
  placeholderIcon?: IconComponent;
  caption: string;
}

function CaptionedPhoto({
  caption,
  ...photoProps
}: CaptionedPhotoProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.photo, isLargeText && styles.widePhoto]}>
      <FacePhoto {...photoProps} />
      <Typography variant="small" color="textSecondary" align="center">
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  evidence: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  photos: { flexDirection: 'row', gap: spacing.xs },
  photo: { width: 76, gap: spacing.xs },
  widePhoto: { width: 140 },
  cause: { flexGrow: 1, flexBasis: 140, alignItems: 'flex-start', gap: 6 },
  wideCause: { flexBasis: '100%' },
});
