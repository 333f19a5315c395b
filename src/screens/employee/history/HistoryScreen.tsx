import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { PeriodSwitcher } from '../../../components/inputs/PeriodSwitcher';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import {
  convertToMinutes,
  useDurationFormat,
} from '../../../hooks/useDurationFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useListOwnShiftDaysQuery } from '../../../redux/api';
import { useGetOwnAttendanceQuery } from '../../../redux/api/employeeApi';
import { applyWorkday } from '../../../services/employees/workday';
import { sizes } from '../../../themes';
import { useAttendance } from '../AttendanceProvider';
import { EmployeeTabScreen } from '../EmployeeTabScreen';
import { getWeek } from '../week';
import { HistoryDay } from './HistoryDay';

const skeletonCardHeights = Array<number>(7).fill(62);

export function HistoryScreen(): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { formatDateRange } = useDateFormat();
  const { formatLongDuration } = useDurationFormat();
  const { today, workday, recent, refreshError, refresh } = useAttendance();
  const [weekOffset, setWeekOffset] = useState(0);
  const { weekStartDay } = useAccount().org;
  const { from, to, dates } = getWeek(today, weekStartDay, weekOffset);
  // The cards are complete without their shift line, so this query has no loading or error state.
  const shiftDays = useListOwnShiftDaysQuery({ from, to }).currentData?.items;

  const isRecent = recent !== null && recent.from <= from && to <= recent.to;
  const query = useGetOwnAttendanceQuery(isRecent ? skipToken : { from, to });
  const {
    currentData: attendance,
    error,
    refetch,
  } = isRecent
    ? { currentData: recent, error: refreshError, refetch: refresh }
    : query;
  const totalMinutes = attendance?.days
    .filter(day => dates.includes(day.workDate))
    .map(day => applyWorkday(day, workday))
    .reduce((sum, day) => sum + convertToMinutes(day.workedSeconds), 0);

  function renderDays(): ReactElement | ReactElement[] {
    if (attendance) {
      return dates
        .filter(date => date <= today)
        .map(date => (
          <HistoryDay
            key={date}
            workDate={date}
            attendance={attendance}
            shiftDay={shiftDays?.find(day => day.date === date)}
          />
        ));
    }
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <View style={styles.skeleton}>
        <Skeleton cardHeights={skeletonCardHeights} rowCount={0} />
      </View>
    );
  }

  return (
    <EmployeeTabScreen
      isStale={attendance !== undefined && error !== undefined}
      onRefresh={refetch}
    >
      <PeriodSwitcher
        title={formatDateRange(from, to)}
        subtitle={
          // A blank line keeps the height while there is no total.
          totalMinutes === undefined ? ' ' : formatLongDuration(totalMinutes)
        }
        hasNext={weekOffset < 0}
        onPrevious={() => setWeekOffset(weekOffset - 1)}
        onNext={() => setWeekOffset(weekOffset + 1)}
      />
      {renderDays()}
    </EmployeeTabScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: -sizes.gutter },
});
