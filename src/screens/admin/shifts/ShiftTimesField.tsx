import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { DateField } from '../../../components/inputs/DateField';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Card } from '../../../components/layout/Card';
import { useAccount } from '../../../hooks/useAccount';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { WorkdayChangeSheet } from '../settings/WorkdayChangeSheet';
import type { ShiftFormValues } from './shiftForm';

/** The start and the end, with an offer to count hours past midnight when the shift needs it. */
export function ShiftTimesField({
  control,
}: {
  control: Control<ShiftFormValues>;
}): ReactElement {
  const { t } = useTranslation(['shifts', 'settings']);
  const { toMoment, parseTimeOfDay } = useDateFormat();
  const { overnightEnabled } = useAccount().org;
  const [isOvernightSheetOpen, setIsOvernightSheetOpen] = useState(false);
  const start = useController({ control, name: 'startTime' }).field;
  const end = useController({ control, name: 'endTime' }).field;
  const endsNextDay = end.value < start.value;

  return (
    <>
      <FieldFrame
        hint={endsNextDay ? t('form.endsNextDay') : undefined}
        error={end.value === start.value ? t('form.sameTimes') : undefined}
      >
        <Card>
          {[start, end].map(({ name, value, onChange }) => (
            <DateField
              key={name}
              mode="time"
              label={t(`form.${name}`)}
              value={parseTimeOfDay(value)}
              onChange={time => onChange(toMoment(time).format('HH:mm'))}
            />
          ))}
        </Card>
      </FieldFrame>
      {endsNextDay && !overnightEnabled && (
        <Banner
          tone="warning"
          message={t('form.overnightOff')}
          actionLabel={t('form.overnightAction')}
          onPress={() => setIsOvernightSheetOpen(true)}
        />
      )}
      {isOvernightSheetOpen && (
        <WorkdayChangeSheet
          title={t('settings:overnight.enable.title')}
          description={t('settings:overnight.enable.description')}
          confirmLabel={t('settings:overnight.enable.confirm')}
          change={{ overnightEnabled: true }}
          onClose={() => setIsOvernightSheetOpen(false)}
        />
      )}
    </>
  );
}
