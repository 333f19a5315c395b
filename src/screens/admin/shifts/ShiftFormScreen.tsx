import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/Toast';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { WeekdayField } from '../../../components/inputs/WeekdayField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ScreenProps } from '../../../navigation/types';
import {
  useCreateShiftMutation,
  useUpdateShiftMutation,
  type Shift,
} from '../../../redux/api';
import { RemoveShiftSheet } from './RemoveShiftSheet';
import {
  createFormValues,
  shiftSchema,
  type ShiftFormValues,
} from './shiftForm';
import { ShiftTimesField } from './ShiftTimesField';

export function ShiftFormScreen({
  navigation,
  route,
}: ScreenProps<'ShiftForm'>): ReactElement {
  const { t } = useTranslation(['shifts', 'common']);
  const showToast = useToast();
  const [createShift] = useCreateShiftMutation();
  const [updateShift] = useUpdateShiftMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const [outcome, setOutcome] = useState<{ createdShift?: Shift }>();
  const shift = route.params?.shift;

  async function saveShift(values: ShiftFormValues): Promise<void> {
    const shiftRequest = {
      ...values,
      graceMinutes: Number(values.graceMinutes),
    };
    if (shift) {
      await updateShift({ id: shift.id, shiftRequest }).unwrap();
      setOutcome({});
    } else {
      setOutcome({
        createdShift: await createShift({ shiftRequest }).unwrap(),
      });
    }
    showToast(t('common:saved'));
  }

  const form = useValidatedForm<ShiftFormValues>({
    schema: shiftSchema,
    defaultValues: createFormValues(shift),
    errorFields: { shift_name_taken: 'name' },
    onSubmit: saveShift,
  });
  const weekdays = useController({ control: form.control, name: 'weekdays' });

  function leaveScreen(): void {
    if (outcome?.createdShift) {
      navigation.replace('AssignShift', { shift: outcome.createdShift });
    } else {
      navigation.goBack();
    }
  }

  function toggleWeekday(weekday: number): void {
    const { value, onChange } = weekdays.field;
    onChange(
      value.includes(weekday)
        ? value.filter(other => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t(shift ? 'form.editTitle' : 'form.addTitle')}
      actions={
        shift && (
          <IconButton
            icon={Trash}
            label={t('remove.action')}
            onPress={() => setIsRemoving(true)}
          />
        )
      }
      submitLabel={t('common:save')}
      isFinished={outcome !== undefined}
      onFinished={leaveScreen}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        icon={Tag}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <ShiftTimesField control={form.control} />
      <WeekdayField
        label={t('form.weekdays')}
        error={weekdays.fieldState.error && t('form.weekdaysMissing')}
        selectedWeekdays={weekdays.field.value}
        onPress={toggleWeekday}
      />
      <FormTextField
        control={form.control}
        name="graceMinutes"
        label={t('form.grace')}
        hint={t('form.graceHint')}
        icon={Timer}
        keyboardType="number-pad"
        maxLength={3}
      />
      {shift && <Banner message={t('form.editNote')} />}
      {shift && isRemoving && !outcome && (
        <RemoveShiftSheet
          shift={shift}
          onRemoved={() => setOutcome({})}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormScreen>
  );
}
