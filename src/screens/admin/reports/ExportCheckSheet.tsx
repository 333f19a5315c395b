import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import type { ExportCheck } from '../../../redux/api';
import { spacing } from '../../../themes';
import { OpenPointsCard } from './OpenPointsCard';

interface ExportCheckSheetProps {
  check: ExportCheck;
  onExport(): void;
  onReview(): void;
  onClose(): void;
}

export function ExportCheckSheet({
  check,
  onExport,
  onReview,
  onClose,
}: ExportCheckSheetProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const canReview = check.missingOutCount + check.openReviewCount > 0;
  return (
    <Sheet title={t('export.checkTitle')} onClose={onClose}>
      <OpenPointsCard check={check} />
      <View style={styles.buttons}>
        {canReview && <Button label={t('export.review')} onPress={onReview} />}
        <Button
          label={t('export.confirm')}
          variant={canReview ? 'secondary' : 'primary'}
          onPress={onExport}
        />
        {!canReview && (
          <Button
            label={t('common:cancel')}
            variant="secondary"
            onPress={onClose}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
