import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi, renderScreen } from '../../../../testing';
import { createPage } from '../../../../testing/employees';
import { ReviewList } from '../review/ReviewList';

const request = {
  id: 'request-1',
  employeeId: 'employee-1',
  employeeName: 'Amara Okafor',
  type: 'out',
  at: '2027-01-11T17:30:00Z',
  workDate: '2027-01-11',
  reason: 'I forgot',
};

async function renderRequest() {
  const api = mockApi({
    'GET /review': createPage([]),
    'GET /review/count': { count: 1 },
    'GET /mark-requests': createPage([request]),
    'POST /corrections/preview': {
      days: [
        {
          workDate: '2027-01-11',
          previousWorkedHours: 0,
          workedHours: 8.5,
          intervals: [],
        },
      ],
    },
    'POST /mark-requests/request-1/approve': {},
    'POST /mark-requests/request-1/reject': {},
  });
  renderScreen(ReviewList, { api });
  await screen.findByText('The day goes from 0.00 h to 8.50 h');
  return api;
}

it('replaces the empty state with a pending request', async () => {
  await renderRequest();

  expect(screen.getByText('Asks for an OUT on 11 Jan, 17:30')).toBeVisible();
  expect(screen.queryByText('Nothing to review')).toBeNull();
});

it('removes an approved request', async () => {
  const api = await renderRequest();
  api.routes['GET /mark-requests'] = createPage([]);

  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));

  expect(await screen.findByText('Nothing to review')).toBeVisible();
});

it('declines with a reason', async () => {
  const api = await renderRequest();

  fireEvent.press(screen.getByRole('button', { name: 'Decline' }));
  fireEvent.press(await screen.findByText('The time is wrong'));
  fireEvent.press(screen.getByRole('button', { name: 'Decline request' }));

  await waitFor(() =>
    expect(
      api.getRequests('POST /mark-requests/request-1/reject'),
    ).toMatchObject([{ body: { reason: 'The time is wrong' } }]),
  );
});
