import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { Badge } from '../../../components/feedback/Badge';
import { Banner } from '../../../components/feedback/Banner';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Typography } from '../../../components/text/Typography';
import {
  convertToMinutes,
  useDurationFormat,
} from '../../../hooks/useDurationFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Workday } from '../../../services/employees/workday';
import { fonts, sizes, spacing } from '../../../themes';
import { useAttendance } from '../AttendanceProvider';
import { EmployeeTabScreen } from '../EmployeeTabScreen';
import { MissingOutNotice } from './MissingOutNotice';
import { TodayMarks } from './TodayMarks';
import { WeekChart } from './WeekChart';

const fullRingSeconds = 8 * 3600;
const maxRingSize = 230;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation(['employee', 'errors']);
  const { workday, recent, refreshError, refresh, restriction } =
    useAttendance();
  const getErrorMessage = useErrorMessage();
  const hasData = recent !== null || workday.marks.length > 0;

  function renderContent(): ReactElement {
    if (hasData) {
      return (
        <>
          <MissingOutNotice />
          <WorkdayRing workday={workday} />
          <TodayMarks />
          {recent && <WeekChart days={recent.days} />}
        </>
      );
    }
    return refreshError ? (
      <ErrorState message={getErrorMessage(refreshError)} onRetry={refresh} />
    ) : (
      <View style={styles.skeleton}>
        <Skeleton cardHeights={[maxRingSize, 70, 150]} rowCount={0} />
      </View>
    );
  }

  return (
    <EmployeeTabScreen
      isStale={hasData && refreshError !== undefined}
      onRefresh={refresh}
    >
      {restriction && (
        <Banner
          icon={Lock}
          tone={restriction === 'employee_not_allowed' ? 'warning' : 'neutral'}
          message={t(`errors:${restriction}`)}
        />
      )}
      {renderContent()}
    </EmployeeTabScreen>
  );
}

function WorkdayRing({ workday }: { workday: Workday }): ReactElement {
  const { t } = useTranslation('employee');
  const { formatShortDuration, formatLongDuration } = useDurationFormat();
  const size = Math.min(
    maxRingSize,
    Math.max(190, useWindowDimensions().height * 0.3),
  );
  const minuteCount = convertToMinutes(workday.elapsedSeconds);
  const isClockedIn = workday.nextType === 'out';
  const isLargeText = useIsLargeText();
  const badge = (
    <Badge
      label={t(isClockedIn ? 'status.in' : 'status.out')}
      tone={isClockedIn ? 'success' : 'neutral'}
    />
  );
  return (
    <View style={styles.ring}>
      {isLargeText && badge}
      <ProgressRing
        size={size}
        progress={workday.elapsedSeconds / fullRingSeconds}
      >
        {!isLargeText && badge}
        <Typography
          aria-label={formatLongDuration(minuteCount)}
          maxFontSizeMultiplier={1}
          style={styles.timer}
        >
          {formatShortDuration(minuteCount)}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {t('today.worked')}
        </Typography>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: -sizes.gutter },
  ring: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  timer: { fontFamily: fonts.medium, fontSize: 50, lineHeight: 62 },
});
