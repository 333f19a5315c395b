import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useGetOrgQuery } from '../../../redux/api';
import { sizes, spacing } from '../../../themes';
import { CancelDeletionSheet } from './CancelDeletionSheet';

/** Stays below a screen's title while the organisation's deletion is scheduled. */
export function OrgDeletionBanner(): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatDate } = useDateFormat();
  const dueAt = useGetOrgQuery().data?.deletionDueAt;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {dueAt ? (
        <View style={styles.banner}>
          <Banner
            tone="danger"
            message={t('deleteOrg.banner', { date: formatDate(dueAt) })}
            actionLabel={t('deleteOrg.undoShort')}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      ) : null}
      {isSheetOpen && (
        <CancelDeletionSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
