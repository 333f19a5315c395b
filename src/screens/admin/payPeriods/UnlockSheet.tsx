import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonField } from '../../../components/inputs/ReasonField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import {
  useUnlockPeriodMutation,
  type PeriodLock,
  type UnlockPeriodRequest,
} from '../../../redux/api';
import { reasonSchema } from '../../../utils/fieldSchemas';

const schema = Joi.object<UnlockPeriodRequest>({ reason: reasonSchema });

interface UnlockSheetProps {
  lock: PeriodLock;
  onClose(): void;
}

export function UnlockSheet({ lock, onClose }: UnlockSheetProps): ReactElement {
  const { t } = useTranslation('payPeriods');
  const { formatDateRange } = useDateFormat();
  const [unlockPeriod] = useUnlockPeriodMutation();
  const form = useValidatedForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: async unlockPeriodRequest => {
      await unlockPeriod({ id: lock.id, unlockPeriodRequest }).unwrap();
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('unlock.title', { range: formatDateRange(lock.from, lock.to) })}
      description={t('unlock.description')}
      confirmLabel={t('unlock.confirm')}
      isDestructive
      onClose={onClose}
    >
      <ReasonField
        control={form.control}
        name="reason"
        suggestions={[
          t('unlock.reasons.lateMark'),
          t('unlock.reasons.mistake'),
        ]}
      />
    </FormSheet>
  );
}
