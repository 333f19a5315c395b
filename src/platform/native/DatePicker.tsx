import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { radii, sizes, spacing, useThemeColors } from '../../themes';
import type { DatePickerProps } from '../types';

/** A compact field that shows `value` and opens the system's picker. */
export function DatePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  isDark,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const colors = useThemeColors();
  const { language } = useTranslation().i18n;
  const pickerOptions = {
    mode,
    value,
    minimumDate,
    maximumDate,
    timeZoneName: timeZone,
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.success}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  // Android has the picker only as a dialog, so the field is drawn here.
  const is24Hour = uses24HourClock();
  const valueText = new Intl.DateTimeFormat(language, {
    timeZone,
    ...(mode === 'date'
      ? { year: 'numeric', month: 'short', day: 'numeric' }
      : {
          hour: 'numeric',
          minute: '2-digit',
          hourCycle: is24Hour ? 'h23' : 'h12',
        }),
  }).format(value);
  return (
    <Touchable
      aria-label={`${accessibilityLabel}: ${valueText}`}
      onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour })}
      style={[styles.field, { backgroundColor: colors.input }]}
    >
      <Typography>{valueText}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
