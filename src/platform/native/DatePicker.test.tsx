import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { ThemeProvider } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { darkTheme } from '../../themes';
import type { DatePickerProps } from '../types';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('react-i18next', () => ({
  ...jest.requireActual('react-i18next'),
  useTranslation: () => ({ i18n: { language: 'en' } }),
}));

const value = new Date('2026-03-02T23:30:00Z');

function renderPicker(
  os: 'ios' | 'android',
  props: Partial<DatePickerProps> = {},
) {
  jest.replaceProperty(Platform, 'OS', os);
  render(
    <ThemeProvider value={darkTheme}>
      <DatePicker
        mode="time"
        value={value}
        timeZone="Asia/Tokyo"
        isDark
        accessibilityLabel="When"
        onChange={jest.fn()}
        {...props}
      />
    </ThemeProvider>,
  );
}

it('passes the time zone and theme to the iOS picker', () => {
  renderPicker('ios');

  expect(jest.mocked(DateTimePicker).mock.lastCall?.[0]).toMatchObject({
    value,
    mode: 'time',
    display: 'compact',
    timeZoneName: 'Asia/Tokyo',
    themeVariant: 'dark',
  });
});

it.each([
  ['time', '08:30'],
  ['date', 'Mar 3, 2026'],
] as const)('shows the %s in the given zone on Android', (mode, expected) => {
  renderPicker('android', { mode });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the Android dialog in the given zone', () => {
  renderPicker('android');

  fireEvent.press(screen.getByRole('button'));

  expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      value,
      timeZoneName: 'Asia/Tokyo',
      is24Hour: true,
    }),
  );
});

it('reports the chosen date without the event', () => {
  const onChange = jest.fn();
  const chosenDate = new Date('2026-03-03T01:00:00Z');
  renderPicker('ios', { onChange });

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    chosenDate,
  );

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
