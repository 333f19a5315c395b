import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { RetryBanner } from '../../../../components/feedback/RetryBanner';
import { Card } from '../../../../components/layout/Card';
import { Section } from '../../../../components/layout/Section';
import { ListRow } from '../../../../components/lists/ListRow';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useErrorMessage } from '../../../../hooks/useErrorMessage';
import type { HoursChange } from '../../../../redux/api';
import { useGetVoidsPreviewQuery } from '../../../../redux/api/correctionApi';
import { useThemeColors } from '../../../../themes';
import { joinDetails } from '../../../../utils/joinDetails';

/** The days whose hours change when all of `markIds` are voided. */
export function VoidsPreview({ markIds }: { markIds: string[] }): ReactElement {
  const { t } = useTranslation(['corrections', 'common']);
  const colors = useThemeColors();
  const getErrorMessage = useErrorMessage();
  const { currentData, error, isFetching, refetch } = useGetVoidsPreviewQuery({
    markIds,
  });

  function renderContent(): ReactElement {
    if (!currentData) {
      return error && !isFetching ? (
        <RetryBanner message={getErrorMessage(error)} onRetry={refetch} />
      ) : (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.textSecondary}
        />
      );
    }
    const changedDays = currentData.days.filter(
      day => day.workedHours !== day.previousWorkedHours,
    );
    return (
      <Card isList>
        {changedDays.length === 0 && <ListRow title={t('preview.sameHours')} />}
        {changedDays.map(day => (
          <HoursChangeRow key={`${day.employeeId}/${day.workDate}`} day={day} />
        ))}
      </Card>
    );
  }

  return <Section title={t('preview.title')}>{renderContent()}</Section>;
}

function HoursChangeRow({ day }: { day: HoursChange }): ReactElement {
  const { t } = useTranslation(['corrections', 'reports']);
  const { formatShortDate } = useDateFormat();
  return (
    <ListRow
      title={day.employeeName}
      subtitle={joinDetails(
        formatShortDate(day.workDate),
        t('preview.previousHours', { hours: day.previousWorkedHours }),
      )}
      value={t('reports:hours', { hours: day.workedHours })}
    />
  );
}
