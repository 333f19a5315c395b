import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../../components/charts/ProgressRing';
import { Typography } from '../../../../components/text/Typography';
import { spacing } from '../../../../themes';

/** The upload's share of the ring. The server stores all rows in one step and reports no progress. */
const uploadShare = 0.8;

/** `uploadedFraction` runs from 0 to 1. */
export function ImportProgress({
  uploadedFraction,
}: {
  uploadedFraction: number;
}): ReactElement {
  const { t } = useTranslation('import');
  const isUploading = uploadedFraction < 1;
  return (
    <View role="status" style={styles.progress}>
      <ProgressRing size={140} progress={uploadedFraction * uploadShare}>
        <Typography variant="label" align="center" maxFontSizeMultiplier={1.3}>
          {t('progress.step', { step: isUploading ? 1 : 2 })}
        </Typography>
      </ProgressRing>
      <Typography color="textSecondary" align="center">
        {isUploading
          ? t('progress.uploading', {
              percent: Math.floor(uploadedFraction * 100),
            })
          : t('progress.storing')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
