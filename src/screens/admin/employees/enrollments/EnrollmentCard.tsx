import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { ButtonPair } from '../../../../components/buttons/ButtonPair';
import { Banner } from '../../../../components/feedback/Banner';
import { useToast } from '../../../../components/feedback/Toast';
import { Avatar } from '../../../../components/images/Avatar';
import { Card } from '../../../../components/layout/Card';
import { ConfirmSheet } from '../../../../components/sheets/ConfirmSheet';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import { usePhotoSource } from '../../../../hooks/usePhotoSource';
import { useSiteName } from '../../../../hooks/useSiteName';
import {
  useApproveEnrollmentMutation,
  useRejectEnrollmentMutation,
  type Enrollment,
} from '../../../../redux/api';
import { spacing } from '../../../../themes';
import { joinDetails } from '../../../../utils/joinDetails';
import { EnrollmentMatchDetails } from './EnrollmentMatchDetails';

export function EnrollmentCard({
  enrollment,
}: {
  enrollment: Enrollment;
}): ReactElement {
  const { id, name, code, email, match } = enrollment;
  const { t } = useTranslation('enrollment');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { formatDateTime } = useDateFormat();
  const photo = usePhotoSource(enrollment.photoRef, 'full');
  const siteName = useSiteName(enrollment.siteId);
  const [approve, approval] = useApproveEnrollmentMutation();
  const [reject, rejection] = useRejectEnrollmentMutation();
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);

  async function approveEnrollment(): Promise<void> {
    if (!(await approve({ id })).error) {
      showToast(t('approval.approved', { name }));
    }
  }

  async function rejectEnrollment(): Promise<void> {
    if (!(await reject({ id })).error) {
      setIsRejectSheetOpen(false);
      showToast(t('approval.rejected', { name }));
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <Avatar name={name} photo={photo} size={84} />
        <View style={styles.fill}>
          <Typography variant="bodyStrong">{name}</Typography>
          {[
            joinDetails(code, siteName),
            email,
            formatDateTime(enrollment.createdAt),
          ].map(line => (
            <Typography key={line} variant="caption" color="textSecondary">
              {line}
            </Typography>
          ))}
        </View>
      </View>
      <EnrollmentMatchDetails match={match} />
      {approval.error && (
        <Banner tone="danger" message={getErrorMessage(approval.error)} />
      )}
      <ButtonPair>
        <Button
          label={t('approval.reject')}
          variant="danger"
          isCompact
          onPress={() => setIsRejectSheetOpen(true)}
        />
        <Button
          label={t('approval.approve')}
          isCompact
          isBusy={approval.isLoading}
          onPress={approveEnrollment}
        />
      </ButtonPair>
      {isRejectSheetOpen && (
        <ConfirmSheet
          title={t('approval.rejectTitle', { name })}
          description={t('approval.rejectDescription')}
          confirmLabel={t('approval.rejectConfirm')}
          isDestructive
          isBusy={rejection.isLoading}
          errorMessage={rejection.error && getErrorMessage(rejection.error)}
          onConfirm={rejectEnrollment}
          onClose={() => setIsRejectSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
