import { skipToken } from '@reduxjs/toolkit/query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useShiftText } from '../../../hooks/useShiftText';
import {
  useListShiftAssignmentsQuery,
  useListShiftsQuery,
} from '../../../redux/api';
import { AssignmentSheet } from './AssignmentSheet';
import { useScheduleText } from './useScheduleText';

/** An employee's shift, which a press changes. It is hidden while the organisation has no shifts. */
export function EmployeeShiftRow({
  employeeId,
}: {
  employeeId: string;
}): ReactElement | null {
  const { t } = useTranslation('shifts');
  const { describeShift } = useShiftText();
  const describeSchedule = useScheduleText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shifts = useListShiftsQuery().data?.items ?? [];
  const assignments = useListShiftAssignmentsQuery(
    shifts.length > 0 ? { employeeId } : skipToken,
  ).currentData?.items;
  if (!assignments) {
    return null;
  }
  const shift = shifts.find(({ id }) => id === assignments.at(0)?.shiftId);

  return (
    <Card isList>
      <ListRow
        title={describeSchedule(assignments)}
        subtitle={shift && describeShift(shift)}
        icon={CalendarClock}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AssignmentSheet
          title={t('changeShift')}
          employeeIds={[employeeId]}
          initialShift={shift}
          shifts={shifts}
          onSaved={() => setIsSheetOpen(false)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
