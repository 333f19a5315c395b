import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/buttons/Button';
import { ButtonPair } from '../../../../components/buttons/ButtonPair';
import { Touchable } from '../../../../components/buttons/Touchable';
import { IntervalTimeline } from '../../../../components/charts/IntervalTimeline';
import { Banner } from '../../../../components/feedback/Banner';
import { useToast } from '../../../../components/feedback/Toast';
import { Icon } from '../../../../components/images/Icon';
import { Card } from '../../../../components/layout/Card';
import { RowTitle } from '../../../../components/text/RowTitle';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import {
  useApproveMarkRequestMutation,
  type MarkRequest,
} from '../../../../redux/api';
import { useGetCorrectionPreviewQuery } from '../../../../redux/api/correctionApi';
import { spacing } from '../../../../themes';
import { RejectRequestSheet } from './RejectRequestSheet';

/** An employee's correction request, with the day that approving it would produce. */
export function MarkRequestCard({
  request,
}: {
  request: MarkRequest;
}): ReactElement {
  const { id, employeeId, employeeName, type, at, workDate, reason } = request;
  const { t } = useTranslation('markRequests');
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { formatDateTime } = useDateFormat();
  const [approve, approval] = useApproveMarkRequestMutation();
  const [isRejectSheetOpen, setIsRejectSheetOpen] = useState(false);
  const isDecided = approval.isLoading || approval.isSuccess;
  const preview = useGetCorrectionPreviewQuery(
    { action: 'add', employeeId, type, at },
    { skip: isDecided },
  );
  const day = preview.data?.days.find(changed => changed.workDate === workDate);
  const error = approval.error ?? preview.error;

  async function approveRequest(): Promise<void> {
    if (!(await approve({ id })).error) {
      showToast(t('review.approved'));
    }
  }

  return (
    <Card>
      <Touchable
        android_ripple={null}
        onPress={() =>
          navigation.navigate('WorkDay', { employeeId, employeeName, workDate })
        }
        style={styles.row}
      >
        <View style={styles.fill}>
          <RowTitle>{employeeName}</RowTitle>
          <Typography variant="caption" color="textSecondary">
            {t(`review.asks.${type}`, { time: formatDateTime(at) })}
          </Typography>
        </View>
        <Icon icon={ChevronRight} size={22} color="textSecondary" />
      </Touchable>
      <Typography>{t('review.reason', { reason })}</Typography>
      {day && (
        <View style={styles.result}>
          <IntervalTimeline
            workDate={workDate}
            intervals={day.intervals}
            isStillIn={day.stillIn}
          />
          <Typography variant="caption" color="textSecondary">
            {t('review.hours', {
              before: day.previousWorkedHours,
              after: day.workedHours,
            })}
          </Typography>
        </View>
      )}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <ButtonPair>
        <Button
          label={t('review.decline')}
          variant="danger"
          isCompact
          onPress={() => setIsRejectSheetOpen(true)}
        />
        <Button
          label={t('review.approve')}
          isCompact
          isBusy={isDecided}
          onPress={approveRequest}
        />
      </ButtonPair>
      {isRejectSheetOpen && (
        <RejectRequestSheet
          request={request}
          onClose={() => setIsRejectSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  result: { gap: spacing.sm },
  fill: { flex: 1 },
});
