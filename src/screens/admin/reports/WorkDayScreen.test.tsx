import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAccount,
  createMark,
  createPage,
  mockApi,
  renderScreen,
} from '../../../testing';
import { createReportRow } from '../../../testing/reports';
import { WorkDayScreen } from './WorkDayScreen';

const params = {
  employeeId: 'employee-1',
  employeeName: 'Amara Okafor',
  workDate: '2027-01-13',
};
const voidedMark = createMark({
  voided: true,
  correctedBy: 'admin@example.com',
  reason: 'Wrong person',
});
const longDay = createReportRow({ flags: ['long_interval'] });

function renderDay({
  rows = [createReportRow()],
  marks = [createMark()],
  corrections = [],
  account = createAccount(),
} = {}) {
  const api = mockApi({
    'GET /reports': createPage(rows),
    'GET /marks': createPage(marks),
    'GET /corrections': createPage(corrections),
  });
  return renderScreen(WorkDayScreen, { api, account, params });
}

it('shows a day whose only mark is voided, with the correction', async () => {
  const correction = {
    id: 'correction-1',
    action: 'void',
    mark: voidedMark,
    reason: 'Wrong person',
    author: 'admin@example.com',
    createdAt: '2027-01-14T10:00:00Z',
  };

  renderDay({ rows: [], marks: [voidedMark], corrections: [correction] });

  expect(await screen.findByText('No marks count on this day')).toBeVisible();
  expect(screen.getByText('Voided IN at 09:00')).toBeVisible();
});

it('offers the overnight switch on a day with a long interval', async () => {
  renderDay({ rows: [longDay] });

  expect(await screen.findByRole('switch')).toHaveTextContent(/past midnight/);
});

it('does not offer the overnight switch when it is on', async () => {
  const account = createAccount();
  account.org.overnightEnabled = true;

  renderDay({ rows: [longDay], account });

  await screen.findByText(/They all count/);
  expect(screen.queryByRole('switch')).toBeNull();
});

it('opens the correction of a tapped mark', async () => {
  const { onNavigate } = renderDay();
  fireEvent.press(await screen.findByText('IN · 09:00:07'));

  fireEvent.press(await screen.findByText('Change time'));

  expect(onNavigate).toHaveBeenCalledWith('CorrectMark', {
    action: 'change_time',
    mark: createMark(),
  });
});

it('offers no correction of a voided mark', async () => {
  renderDay({ marks: [voidedMark] });

  fireEvent.press(await screen.findByText('IN · 09:00:07'));

  await screen.findByText('Recorded by');
  expect(screen.queryByText('Change time')).toBeNull();
});
