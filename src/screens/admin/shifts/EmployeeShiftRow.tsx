import { skipToken } from '@reduxjs/toolkit/query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { ChoiceRow } from '../../../components/lists/ChoiceRow';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShiftText } from '../../../hooks/useShiftText';
import {
  useListShiftAssignmentsQuery,
  useListShiftsQuery,
  type Shift,
} from '../../../redux/api';
import { FromDateField } from './FromDateField';
import { useScheduleText } from './useScheduleText';
import { useShiftAssignment } from './useShiftAssignment';

/** An employee's shift, which a press changes. It is hidden while the organisation has no shifts. */
export function EmployeeShiftRow({
  employeeId,
}: {
  employeeId: string;
}): ReactElement | null {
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
        <ChangeShiftSheet
          employeeId={employeeId}
          shifts={shifts}
          initialShiftId={shift?.id}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

interface ChangeShiftSheetProps {
  employeeId: string;
  shifts: Shift[];
  initialShiftId: string | undefined;
  onClose(): void;
}

function ChangeShiftSheet({
  employeeId,
  shifts,
  initialShiftId,
  onClose,
}: ChangeShiftSheetProps): ReactElement {
  const { t } = useTranslation(['shifts', 'common']);
  const { describeShift } = useShiftText();
  const [shiftId, setShiftId] = useState(initialShiftId);
  const assignment = useShiftAssignment();

  async function saveAndClose(): Promise<void> {
    if (await assignment.saveAssignment(shiftId, [employeeId])) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      title={t('changeShift')}
      confirmLabel={t('common:save')}
      isBusy={assignment.isSaving}
      errorMessage={assignment.errorMessage}
      onConfirm={saveAndClose}
      onClose={onClose}
    >
      <Card isList role="radiogroup">
        {[...shifts, undefined].map(shift => (
          <ChoiceRow
            key={shift?.id ?? 'none'}
            title={shift?.name ?? t('noShift')}
            subtitle={shift && describeShift(shift)}
            isSelected={shift?.id === shiftId}
            onPress={() => setShiftId(shift?.id)}
          />
        ))}
      </Card>
      <FromDateField date={assignment.from} onChange={assignment.setFrom} />
    </ConfirmSheet>
  );
}
