import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { DayCard } from '../../../components/lists/DayCard';
import { ListRow } from '../../../components/lists/ListRow';
import { MarkRow } from '../../../components/lists/MarkRow';
import { MarkSheet } from '../../../components/sheets/MarkSheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Mark, ShiftDay } from '../../../redux/api';
import type { OwnAttendance } from '../../../redux/api/employeeApi';
import { applyWorkday } from '../../../services/employees/workday';
import { useAttendance } from '../AttendanceProvider';
import { ShiftLine } from '../ShiftLine';
import { MarkRequestRow, MarkRequestStatusBadge } from './MarkRequestRow';
import { isMissingOut, MarkRequestSheet } from './MarkRequestSheet';

interface HistoryDayProps {
  workDate: string;
  attendance: OwnAttendance;
  shiftDay: ShiftDay | undefined;
}

/** A day's card with its marks and correction requests. */
export function HistoryDay({
  workDate,
  attendance,
  shiftDay,
}: HistoryDayProps): ReactElement {
  const { t } = useTranslation(['markRequests', 'employee']);
  const { formatIsoDate } = useDateFormat();
  const { employee, workday, unsentMarks } = useAttendance();
  const [openMark, setOpenMark] = useState<Mark>();
  const [isRequestSheetOpen, setIsRequestSheetOpen] = useState(false);

  const isOnDate = (item: { workDate: string }): boolean =>
    item.workDate === workDate;
  const storedDay = attendance.days.find(isOnDate);
  const day = storedDay && applyWorkday(storedDay, workday);
  const requests = attendance.requests.filter(isOnDate);
  const unsentCount = unsentMarks.filter(
    mark => formatIsoDate(mark.at) === workDate,
  ).length;

  const badges = [...new Set(requests.map(request => request.status))].map(
    status => <MarkRequestStatusBadge key={status} status={status} />,
  );
  if (unsentCount > 0) {
    badges.push(
      <Badge
        key="unsent"
        tone="warning"
        label={t('employee:day.unsent', { count: unsentCount })}
      />,
    );
  }

  return (
    <>
      <DayCard
        workDate={workDate}
        day={day}
        badges={badges}
        caption={shiftDay && <ShiftLine shiftDay={shiftDay} />}
      >
        {attendance.marks.filter(isOnDate).map(mark => (
          <MarkRow key={mark.id} mark={mark} onPress={setOpenMark} />
        ))}
        {requests
          .filter(request => request.status !== 'approved')
          .map(request => (
            <MarkRequestRow key={request.id} request={request} />
          ))}
        {employee.status === 'active' && (
          <ListRow
            title={t(
              isMissingOut(day) && requests.length === 0 ? 'forgotOut' : 'ask',
            )}
            icon={Plus}
            color="success"
            trailing={null}
            onPress={() => setIsRequestSheetOpen(true)}
          />
        )}
      </DayCard>
      {openMark && (
        <MarkSheet mark={openMark} onClose={() => setOpenMark(undefined)} />
      )}
      {isRequestSheetOpen && (
        <MarkRequestSheet
          workDate={workDate}
          day={day}
          onClose={() => setIsRequestSheetOpen(false)}
        />
      )}
    </>
  );
}
