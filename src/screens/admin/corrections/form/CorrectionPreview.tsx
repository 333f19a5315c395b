import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Badge } from '../../../../components/feedback/Badge';
import { RetryBanner } from '../../../../components/feedback/RetryBanner';
import { Card } from '../../../../components/layout/Card';
import { Section } from '../../../../components/layout/Section';
import { MarkRow } from '../../../../components/lists/MarkRow';
import { Typography } from '../../../../components/text/Typography';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import type { CorrectionRequest, PreviewDay } from '../../../../redux/api';
import { useGetCorrectionPreviewQuery } from '../../../../redux/api/correctionApi';
import { useThemeColors } from '../../../../themes';
import { DayHoursCard } from '../../reports/DayHoursCard';

interface CorrectionPreviewProps {
  /** Undefined while the form is incomplete. */
  request: CorrectionRequest | undefined;
}

/** Every day that the correction would change, as the server computes it. */
export function CorrectionPreview({
  request,
}: CorrectionPreviewProps): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const colors = useThemeColors();
  const getErrorMessage = useErrorMessage();
  const { currentData, error, isFetching, refetch } =
    useGetCorrectionPreviewQuery(request ?? skipToken);

  if (currentData) {
    return (
      <>
        {currentData.days.map(day => (
          <ChangedDay key={day.workDate} day={day} />
        ))}
      </>
    );
  }
  return (
    <Section title={t('preview.title')}>
      {request && error && !isFetching ? (
        <RetryBanner message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <Card style={styles.placeholder}>
          {request ? (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colors.textSecondary}
            />
          ) : (
            <Typography color="textSecondary" align="center">
              {t('preview.incomplete')}
            </Typography>
          )}
        </Card>
      )}
    </Section>
  );
}

function ChangedDay({ day }: { day: PreviewDay }): ReactElement {
  const { t } = useTranslation('corrections');
  const { formatLongDate } = useDateFormat();
  const validMarks = day.marks.filter(mark => !mark.voided);
  const change =
    day.workedHours === day.previousWorkedHours
      ? t('preview.sameHours')
      : t('preview.previousHours', { hours: day.previousWorkedHours });

  return (
    <Section title={t('preview.title')} detail={formatLongDate(day.workDate)}>
      <DayHoursCard day={day} badge={<Badge label={change} />} />
      {validMarks.length > 0 && (
        <Card isList>
          {validMarks.map(mark => (
            // The reason is not part of a preview, so the row shows the mark's origin.
            <MarkRow key={mark.id} mark={{ ...mark, correctedBy: null }} />
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', minHeight: 124 },
});
