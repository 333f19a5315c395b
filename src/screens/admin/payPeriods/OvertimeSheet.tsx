import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/inputs/TextField';
import { WeekdayField } from '../../../components/inputs/WeekdayField';
import { Card } from '../../../components/layout/Card';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useAccount } from '../../../hooks/useAccount';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useUpdateOrgMutation } from '../../../redux/api';

const defaultThresholdHours = 40;

interface FormValues {
  weekStartDay: number;
  isOvertimeOn: boolean;
  /** As typed. */
  thresholdHours: string;
}

const schema = Joi.object<FormValues>({
  weekStartDay: Joi.number(),
  isOvertimeOn: Joi.boolean(),
  thresholdHours: Joi.when('isOvertimeOn', {
    is: true,
    then: Joi.number().min(1).max(168),
  }),
});

/** "Overtime after 40 h", or "Overtime off". */
export function useOvertimeSummary(): string {
  const { t } = useTranslation('payPeriods');
  const hours = useAccount().org.overtimeThresholdHours;
  return hours > 0 ? t('overtime.after', { hours }) : t('overtime.off');
}

/** Edits the first day of the week and the weekly overtime threshold. */
export function OvertimeSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation(['payPeriods', 'common']);
  const { org } = useAccount();
  const [updateOrg] = useUpdateOrgMutation();
  const form = useValidatedForm<FormValues>({
    schema,
    defaultValues: {
      weekStartDay: org.weekStartDay,
      isOvertimeOn: org.overtimeThresholdHours > 0,
      thresholdHours: String(
        org.overtimeThresholdHours || defaultThresholdHours,
      ),
    },
    onSubmit: async ({ weekStartDay, isOvertimeOn, thresholdHours }) => {
      const overtimeThresholdHours = isOvertimeOn ? Number(thresholdHours) : 0;
      await updateOrg({
        updateOrgRequest: { weekStartDay, overtimeThresholdHours },
      }).unwrap();
      onClose();
    },
  });
  const { control } = form;
  const weekStartField = useController({ control, name: 'weekStartDay' }).field;
  const switchField = useController({ control, name: 'isOvertimeOn' }).field;
  const threshold = useController({ control, name: 'thresholdHours' });

  return (
    <FormSheet
      form={form}
      title={t('overtime.title')}
      description={t('overtime.description')}
      confirmLabel={t('common:save')}
      onClose={onClose}
    >
      <WeekdayField
        label={t('overtime.weekStart')}
        selectedWeekdays={[weekStartField.value]}
        onPress={weekStartField.onChange}
      />
      <Card isList>
        <SwitchRow
          title={t('overtime.switch')}
          isOn={switchField.value}
          onChange={switchField.onChange}
        />
      </Card>
      {switchField.value && (
        <TextField
          value={threshold.field.value}
          error={threshold.fieldState.error?.message}
          label={t('overtime.threshold')}
          hint={t('overtime.thresholdHint')}
          keyboardType="decimal-pad"
          maxLength={6}
          // The decimal keypad has a comma in many regions.
          onChangeText={text =>
            threshold.field.onChange(text.replace(',', '.'))
          }
        />
      )}
    </FormSheet>
  );
}
