import { useTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePlatform } from '../../platform/PlatformContext';
import type { DatePickerProps } from '../../platform/types';
import { sizes, spacing } from '../../themes';
import { Typography } from '../text/Typography';

interface DateFieldProps
  extends Omit<DatePickerProps, 'timeZone' | 'isDark' | 'accessibilityLabel'> {
  label: string;
}

/** A label beside the system's date or time picker, in the organisation's time zone. */
export function DateField({
  label,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform();
  const { timeZone } = useDateFormat();
  const isDark = useTheme().dark;
  return (
    <View style={styles.row}>
      <Typography variant="bodyStrong" style={styles.label}>
        {label}
      </Typography>
      <DatePicker
        {...pickerProps}
        timeZone={timeZone}
        isDark={isDark}
        accessibilityLabel={label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flexGrow: 1 },
});
