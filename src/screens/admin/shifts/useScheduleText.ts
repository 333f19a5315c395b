import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useToday } from '../../../hooks/useToday';
import { useListShiftsQuery, type ShiftAssignment } from '../../../redux/api';

/**
 * Returns a function that words one employee's current and later assignments, which are
 * in date order: "Early, then Late from 18 Jan".
 */
export function useScheduleText(): (assignments: ShiftAssignment[]) => string {
  const { t } = useTranslation('shifts');
  const { formatShortDate } = useDateFormat();
  const today = useToday();
  const shifts = useListShiftsQuery().data?.items;
  const nameById = useMemo(
    () => new Map(shifts?.map(({ id, name }) => [id, name])),
    [shifts],
  );

  return assignments => {
    const first = assignments.at(0);
    if (!first) {
      return t('noShift');
    }
    const name = nameById.get(first.shiftId) ?? '';
    if (first.from > today) {
      return t('schedule.upcoming', {
        name,
        date: formatShortDate(first.from),
      });
    }
    const next = assignments.at(1);
    if (next) {
      return t('schedule.changing', {
        name,
        nextName: nameById.get(next.shiftId),
        date: formatShortDate(next.from),
      });
    }
    return first.to
      ? t('schedule.ending', { name, date: formatShortDate(first.to) })
      : name;
  };
}
