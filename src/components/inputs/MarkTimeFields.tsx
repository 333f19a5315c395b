import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../buttons/Chip';
import { DateField } from './DateField';
import { FieldFrame } from './FieldFrame';
import { Typography } from '../text/Typography';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../themes';
import type { CorrectionValues } from '../../services/corrections/correction-draft';

interface MarkTimeFieldsProps {
  form: UseFormReturn<CorrectionValues>;
  hasTypeChoice: boolean;
}

export function MarkTimeFields({
  form: { control, setValue },
  hasTypeChoice,
}: MarkTimeFieldsProps): ReactElement {
  const { t } = useTranslation(['corrections', 'markRow']);
  const { toMoment } = useDateFormat();
  const typeField = useController({ control, name: 'type' }).field;
  const { field, fieldState } = useController({ control, name: 'at' });
  const pickerProps = { value: new Date(field.value), onChange: changeTime };

  function changeTime(date: Date): void {
    // The pickers do not show seconds, so none are kept.
    const at = toMoment(date).startOf('minute').toISOString();
    setValue('at', at, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FieldFrame error={fieldState.error?.message}>
      {hasTypeChoice && (
        <View style={styles.row}>
          <Typography variant="bodyStrong" style={styles.label}>
            {t('form.type')}
          </Typography>
          {(['in', 'out'] as const).map(type => (
            <Chip
              key={type}
              label={t(`markRow:types.${type}`)}
              isSelected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </View>
      )}
      <DateField
        {...pickerProps}
        mode="date"
        label={t('form.date')}
        maximumDate={toMoment().endOf('day').toDate()}
      />
      <DateField {...pickerProps} mode="time" label={t('form.time')} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1 },
});
