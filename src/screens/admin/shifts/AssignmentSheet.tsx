import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/inputs/DateField';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { Card } from '../../../components/layout/Card';
import { ChoiceRow } from '../../../components/lists/ChoiceRow';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useShiftText } from '../../../hooks/useShiftText';
import { useToday } from '../../../hooks/useToday';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { useAssignShiftMutation, type Shift } from '../../../redux/api';
import { requiredTextSchema } from '../../../utils/fieldSchemas';

interface FormValues {
  /** Null takes the employees off their shift. */
  shiftId: string | null;
  from: string;
}

const schema = Joi.object<FormValues>({
  shiftId: Joi.string().allow(null),
  from: requiredTextSchema,
});

interface AssignmentSheetProps {
  title: string;
  description?: string;
  employeeIds: string[];
  initialShift: Shift | undefined;
  /** The shifts to choose from; without them the sheet asks only for the date. */
  shifts?: Shift[];
  onSaved(): void;
  onClose(): void;
}

/** Assigns a shift, or none, to employees from a date. */
export function AssignmentSheet({
  employeeIds,
  initialShift,
  shifts,
  onSaved,
  ...sheetProps
}: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation(['shifts', 'common']);
  const { toMoment, formatIsoDate } = useDateFormat();
  const { describeShift } = useShiftText();
  const today = useToday();
  const [assignShift] = useAssignShiftMutation();
  const form = useValidatedForm<FormValues>({
    schema,
    defaultValues: { shiftId: initialShift?.id ?? null, from: today },
    onSubmit: async ({ shiftId, from }) => {
      await assignShift({
        assignShiftRequest: {
          shiftId: shiftId ?? undefined,
          employeeIds,
          from,
        },
      }).unwrap();
      onSaved();
    },
  });
  const { control } = form;
  const shiftField = useController({ control, name: 'shiftId' }).field;
  const { field: fromField, fieldState } = useController({
    control,
    name: 'from',
  });

  return (
    <FormSheet {...sheetProps} form={form} confirmLabel={t('common:save')}>
      {shifts && (
        <Card isList role="radiogroup">
          {shifts.map(shift => (
            <ChoiceRow
              key={shift.id}
              title={shift.name}
              subtitle={describeShift(shift)}
              isSelected={shift.id === shiftField.value}
              onPress={() => shiftField.onChange(shift.id)}
            />
          ))}
          <ChoiceRow
            title={t('noShift')}
            isSelected={shiftField.value === null}
            onPress={() => shiftField.onChange(null)}
          />
        </Card>
      )}
      <FieldFrame
        hint={t(
          fromField.value < today ? 'assign.pastHint' : 'assign.fromHint',
        )}
        error={fieldState.error?.message}
      >
        <DateField
          mode="date"
          label={t('assign.from')}
          value={toMoment(fromField.value).toDate()}
          onChange={date => fromField.onChange(formatIsoDate(date))}
        />
      </FieldFrame>
    </FormSheet>
  );
}
