import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { IconCircle } from '../../../components/images/IconCircle';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Typography } from '../../../components/text/Typography';
import { radii, spacing, useThemeColors } from '../../../themes';

const photoSize = 64;

interface EnrollmentPhotoFieldProps {
  /** Empty until a photo is taken. */
  photoUri: string;
  isMissing: boolean;
  onPress(): void;
}

export function EnrollmentPhotoField({
  photoUri,
  isMissing,
  onPress,
}: EnrollmentPhotoFieldProps): ReactElement {
  const { t } = useTranslation('enrollment');
  const colors = useThemeColors();
  return (
    <FieldFrame error={isMissing ? t('photo.missing') : undefined}>
      <Touchable
        onPress={onPress}
        style={[
          styles.field,
          {
            backgroundColor: colors.input,
            borderColor: isMissing ? colors.danger : colors.input,
          },
        ]}
      >
        {photoUri ? (
          <Image source={{ uri: photoUri }} alt="" style={styles.photo} />
        ) : (
          <IconCircle icon={Camera} size={photoSize} tone="success" />
        )}
        <View style={styles.texts}>
          <Typography variant="bodyStrong" color="success">
            {t(photoUri ? 'photo.retake' : 'photo.take')}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {t('photo.notice')}
          </Typography>
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  photo: { width: photoSize, height: photoSize, borderRadius: radii.pill },
  texts: { flex: 1 },
});
