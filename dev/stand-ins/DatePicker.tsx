import type { CSSProperties } from 'react';
import type { DatePickerProps } from '../../src/platform/types';
import { moment } from '../../src/utils/moment';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

export function DatePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  isDark,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  const formatDate = (date: Date) =>
    moment.tz(date, timeZone).format(DATE_FORMAT);
  const formatLimit = (limit?: Date) =>
    mode === 'date' && limit !== undefined ? formatDate(limit) : undefined;
  const dateText = formatDate(value);
  const timeText = moment.tz(value, timeZone).format(TIME_FORMAT);

  function handleChange(text: string): void {
    const localDateTime =
      mode === 'date' ? `${text}T${timeText}` : `${dateText}T${text}`;
    if (text !== '') {
      onChange(moment.tz(localDateTime, timeZone).toDate());
    }
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={mode === 'date' ? dateText : timeText}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={event => handleChange(event.target.value)}
      style={isDark ? darkStyle : lightStyle}
    />
  );
}

const lightStyle: CSSProperties = {
  minHeight: 48,
  padding: '0 12px',
  border: 0,
  borderRadius: 8,
  font: '17px NotoSans-Regular',
  background: '#7676801f',
};
const darkStyle: CSSProperties = {
  ...lightStyle,
  background: '#7676803d',
  colorScheme: 'dark',
};
