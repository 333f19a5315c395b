import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { ReportRow } from '../../../redux/api';
import { applyWorkday } from '../../../services/employees/workday';
import { useAttendance } from '../AttendanceProvider';
import { MarkRequestSheet } from '../history/MarkRequestSheet';

/** Offers a correction request for the latest past day that ends with an IN and has no request. */
export function MissingOutNotice(): ReactElement {
  const { t } = useTranslation('markRequests');
  const { formatLongDate } = useDateFormat();
  const { employee, workday, recent, unsentMarks } = useAttendance();
  const [openDay, setOpenDay] = useState<ReportRow>();
  const day = recent?.days.find(
    ({ workDate, intervals }) =>
      workDate < workday.workDate &&
      intervals.at(-1)?.out === null &&
      !recent.requests.some(request => request.workDate === workDate),
  );
  // An unsent mark may be the missing OUT.
  const canRequest = employee.status === 'active' && unsentMarks.length === 0;

  return (
    <>
      {day && canRequest && (
        <Banner
          tone="warning"
          message={t('notice', { date: formatLongDate(day.workDate) })}
          onPress={() => setOpenDay(applyWorkday(day, workday))}
        />
      )}
      {openDay && (
        <MarkRequestSheet
          workDate={openDay.workDate}
          day={openDay}
          onClose={() => setOpenDay(undefined)}
        />
      )}
    </>
  );
}
