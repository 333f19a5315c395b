import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { DateRange } from '../../utils/dateRange';
import { DateRangeSheet } from '../sheets/DateRangeSheet';
import { Chip } from './Chip';

interface DateRangeChipProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** A chip that shows a date range and opens a sheet to change it. */
export function DateRangeChip({
  range,
  onChange,
}: DateRangeChipProps): ReactElement {
  const { formatDateRange } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        isSelected
        icon={Calendar}
        label={formatDateRange(range.from, range.to)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          range={range}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
