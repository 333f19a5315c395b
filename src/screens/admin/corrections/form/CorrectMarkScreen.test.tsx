import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createApiError,
  createEmployee,
  createMark,
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
} from '../../../../testing';
import { createReportRow } from '../../../../testing/reports';
import { CorrectMarkScreen } from './CorrectMarkScreen';

const mark = createMark({ at: '2026-03-02T09:00:07Z' });
const addDraft = {
  action: 'add',
  employee: { id: 'employee-1', name: 'Amara Okafor' },
  type: 'out',
  at: '2026-03-02T17:30:00.000Z',
};

function renderForm(params, routes = {}) {
  const api = mockApi({
    'POST /corrections/preview': {
      days: [{ ...createReportRow(), previousWorkedHours: 0, marks: [] }],
    },
    'POST /corrections': { mark },
    'GET /employees': createPage([createEmployee()]),
    ...routes,
  });
  renderScreen(CorrectMarkScreen, { api, params });
  return api;
}

function getSavedBodies(api) {
  return api.getRequests('POST /corrections').map(({ body }) => body);
}

function pickTime(at: string | number) {
  return act(async () =>
    fireEvent(screen.getByLabelText('Time'), 'change', new Date(at)),
  );
}

function pressSaveButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function saveWithReason(buttonName: string, reason: string) {
  fireEvent.changeText(screen.getByLabelText('Reason'), reason);
  return pressSaveButton(buttonName);
}

it('shows the resulting day before anything is saved', async () => {
  const api = renderForm(addDraft);

  expect(await screen.findByText('8.50')).toBeVisible();
  expect(screen.getByText('Was 0.00 h')).toBeVisible();
  expect(getSavedBodies(api)).toEqual([]);
});

it('adds a mark for the employee chosen in the form', async () => {
  const api = renderForm({ ...addDraft, employee: undefined });
  fireEvent.press(screen.getByText('Choose an employee'));
  fireEvent.press(await screen.findByText('Amara Okafor'));

  await saveWithReason('Save mark', ' Left by the back door ');

  await screen.findByText('Mark added');
  expect(getSavedBodies(api)).toEqual([
    {
      action: 'add',
      employeeId: 'employee-1',
      type: 'out',
      at: addDraft.at,
      reason: 'Left by the back door',
    },
  ]);
});

it('changes a time to the picked minute, without its seconds', async () => {
  const api = renderForm({ action: 'change_time', mark });
  await pickTime('2026-03-02T08:30:07Z');

  await saveWithReason('Save new time', 'Came early');

  await screen.findByText('Time changed');
  expect(getSavedBodies(api)).toEqual([
    {
      action: 'change_time',
      markId: mark.id,
      at: '2026-03-02T08:30:00.000Z',
      reason: 'Came early',
    },
  ]);
});

it('voids a mark with a suggested reason', async () => {
  const api = renderForm({ action: 'void', mark });

  fireEvent.press(screen.getByText('Wrong person'));
  await pressSaveButton('Void mark');

  await screen.findByText('Mark voided');
  expect(getSavedBodies(api)).toEqual([
    { action: 'void', markId: mark.id, reason: 'Wrong person' },
  ]);
});

it('refuses a blank reason', async () => {
  const api = renderForm(addDraft);

  await saveWithReason('Save mark', '  ');

  expect(await screen.findByText('Fill this in')).toBeVisible();
  expect(getSavedBodies(api)).toEqual([]);
});

it('refuses a future time', async () => {
  renderForm(addDraft);

  await pickTime(Date.now() + 3_600_000);

  expect(
    await screen.findByText('Choose a time that has already passed'),
  ).toBeVisible();
});

it('refuses an unchanged time', async () => {
  renderForm({ action: 'change_time', mark });

  await saveWithReason('Save new time', 'Came early');

  expect(await screen.findByText('Choose a different time')).toBeVisible();
});

it('shows a refusal of the preview', async () => {
  renderForm(addDraft, {
    'POST /corrections/preview': createApiError(409, 'already_marked'),
  });

  expect(await screen.findByText('Already marked')).toBeVisible();
});

it('keeps the reason when saving fails', async () => {
  renderForm(addDraft, { 'POST /corrections': createNetworkError() });

  await saveWithReason('Save mark', 'Left by the back door');

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(
    'Left by the back door',
  );
});
