import {
  createContext,
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useMarkEvents } from '../../hooks/useMarkEvents';
import { useNow } from '../../hooks/useNow';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { api, type Employee } from '../../redux/api';
import {
  useGetOwnAttendanceQuery,
  type OwnAttendance,
} from '../../redux/api/employeeApi';
import {
  recentAttendanceLoaded,
  selectOwnAttendance,
} from '../../redux/slices/ownAttendanceSlice';
import { getWorkday, type Workday } from '../../services/employees/workday';
import type { MarkQueue } from '../../services/marks/mark-queue';
import type { QueuedMark } from '../../services/marks/queue-store';
import { useOwnQueue } from './useOwnQueue';
import { getWeek } from './week';

const timerStepMs = 10_000;

export interface Attendance {
  employee: Employee;
  today: string;
  workday: Workday;
  /** This week and the last, as the phone last received them; null before the first answer. */
  recent: OwnAttendance | null;
  /** Why `recent` could not be brought up to date. */
  refreshError: unknown;
  refresh(): PromiseLike<unknown>;
  queue: MarkQueue;
  unsentMarks: QueuedMark[];
  /** The error code that explains why this phone may not mark; undefined when it may. */
  restriction: 'employee_not_allowed' | 'employee_mode_disabled' | undefined;
}

const AttendanceContext = createContext<Attendance | null>(null);

export function useAttendance(): Attendance {
  const attendance = useContext(AttendanceContext);
  if (attendance === null) {
    throw new Error('useAttendance requires an AttendanceProvider');
  }
  return attendance;
}

interface AttendanceProviderProps {
  employee: Employee;
  children: ReactNode;
}

/** Combines the server's last answer with the phone's queue, for all of an employee's screens. */
export function AttendanceProvider({
  employee,
  children,
}: AttendanceProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const { org } = useAccount();
  const today = useToday();
  const { queue, unsentMarks } = useOwnQueue();
  const { recent, uploadedMarks } = useAppSelector(selectOwnAttendance);
  const { currentData, error, refetch } = useGetOwnAttendanceQuery({
    from: getWeek(today, org.weekStartDay, -1).from,
    to: getWeek(today, org.weekStartDay).to,
  });

  useEffect(() => {
    if (currentData) {
      dispatch(recentAttendanceLoaded(currentData));
    }
  }, [currentData, dispatch]);

  function invalidateMarks(): void {
    dispatch(api.util.invalidateTags(['marks']));
  }
  useMarkEvents(invalidateMarks);
  useRealtimeEvent('employee:changed', () =>
    dispatch(api.util.invalidateTags(['auth'])),
  );

  const nowMs = useNow(timerStepMs);
  const workday = getWorkday(
    [...(recent?.marks ?? []), ...uploadedMarks],
    unsentMarks.filter(mark => mark.rejectionCode === null),
    nowMs,
    org,
  );

  function getRestriction(): Attendance['restriction'] {
    if (employee.status !== 'active') {
      return 'employee_not_allowed';
    }
    return org.employeeModeAllowed ? undefined : 'employee_mode_disabled';
  }

  const attendance: Attendance = {
    employee,
    today,
    workday,
    recent,
    refreshError: error,
    refresh: refetch,
    queue,
    unsentMarks,
    restriction: getRestriction(),
  };
  return <AttendanceContext value={attendance}>{children}</AttendanceContext>;
}
