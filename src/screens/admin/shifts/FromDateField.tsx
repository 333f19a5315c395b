import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/inputs/DateField';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useToday } from '../../../hooks/useToday';

interface FromDateFieldProps {
  date: string;
  onChange(date: string): void;
}

/** The first date of an assignment. */
export function FromDateField({
  date,
  onChange,
}: FromDateFieldProps): ReactElement {
  const { t } = useTranslation('shifts');
  const { toMoment, formatIsoDate } = useDateFormat();
  const today = useToday();
  return (
    <FieldFrame hint={t(date < today ? 'assign.pastHint' : 'assign.fromHint')}>
      <DateField
        mode="date"
        label={t('assign.from')}
        value={toMoment(date).toDate()}
        onChange={value => onChange(formatIsoDate(value))}
      />
    </FieldFrame>
  );
}
