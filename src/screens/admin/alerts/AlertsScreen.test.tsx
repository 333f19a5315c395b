import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
} from '../../../testing';
import { api as apiSlice } from '../../../redux/api';
import { AlertsButton } from './AlertsButton';
import { AlertsScreen } from './AlertsScreen';

function createSubject(name: string, id: string | null = `id-${name}`) {
  return { id, name, locationName: 'Main site', at: '2027-01-14T09:00:00Z' };
}

function createAlert(kind: string, subjects = [], overrides = {}) {
  return {
    id: 'alert-1',
    kind,
    subjectCount: subjects.length,
    subjects,
    digest: null,
    isUnread: false,
    createdAt: '2027-01-14T09:06:00Z',
    ...overrides,
  };
}

function renderAlerts(alerts) {
  const api = mockApi({ 'GET /alerts': createPage(alerts) });
  return { ...renderScreen(AlertsScreen, { api }), api };
}

describe('the list', () => {
  it('says when there are no alerts', async () => {
    renderAlerts([]);

    expect(await screen.findByText('No alerts')).toBeVisible();
  });

  it('loads again after a failure', async () => {
    const api = mockApi({ 'GET /alerts': createNetworkError() });
    renderScreen(AlertsScreen, { api });
    const retryButton = await screen.findByRole('button', {
      name: 'Try again',
    });
    api.routes['GET /alerts'] = createPage([]);

    fireEvent.press(retryButton);

    expect(await screen.findByText('No alerts')).toBeVisible();
  });

  it('names three people of a group and counts the rest', async () => {
    const subjects = ['Ana', 'Ben', 'Cai', 'Dev'].map(name =>
      createSubject(name),
    );
    renderAlerts([createAlert('no_show', subjects, { subjectCount: 25 })]);

    expect(await screen.findByText('25 people have not arrived')).toBeVisible();
    expect(screen.getByText('Ana, Ben, Cai and 22 more')).toBeVisible();
  });

  it('marks an alert as read but keeps showing it as new', async () => {
    const alert = createAlert('no_show', [createSubject('Ana')]);
    const api = mockApi({
      'GET /alerts': createPage([{ ...alert, isUnread: true }]),
      'POST /alerts/alert-1/read': () => {
        const subjects = [createSubject('Ana Reloaded')];
        api.routes['GET /alerts'] = createPage([{ ...alert, subjects }]);
        return '';
      },
    });

    renderScreen(AlertsScreen, { api });

    await screen.findByText('Ana Reloaded has not arrived');
    expect(screen.getByText('New')).toBeVisible();
  });

  it.each([
    {
      title: 'Gate went offline',
      alert: createAlert('station_offline', [createSubject('Gate')]),
      expected: [
        'AdminTabs',
        { screen: 'Devices', params: { deviceId: 'id-Gate' } },
      ],
    },
    {
      title: 'Ana was locked out',
      alert: createAlert('pin_lockout', [createSubject('Ana')]),
      expected: ['EmployeeDetail', { employeeId: 'id-Ana' }],
    },
    {
      title: 'Unknown code was locked out',
      alert: createAlert('pin_lockout', [createSubject('', null)]),
      expected: ['AdminTabs', { screen: 'Devices' }],
    },
    {
      title: '2 people asked to enroll',
      alert: createAlert('enrollment_waiting', [
        createSubject('Ana'),
        createSubject('Ben'),
      ]),
      expected: [
        'AdminTabs',
        { screen: 'Employees', params: { view: 'pending' } },
      ],
    },
    {
      title: 'Morning digest',
      alert: createAlert('digest', [], {
        digest: { reviewCount: 2, enrollmentCount: 0 },
      }),
      expected: [
        'AdminTabs',
        { screen: 'Corrections', params: { view: 'review' } },
      ],
    },
  ])('leads from "$title" to its fix', async ({ title, alert, expected }) => {
    const { onNavigate } = renderAlerts([alert]);

    fireEvent.press(await screen.findByText(title));

    expect(onNavigate).toHaveBeenCalledWith(...expected);
  });

  it('opens one person of a group', async () => {
    const { onNavigate } = renderAlerts([
      createAlert('no_show', [createSubject('Ana'), createSubject('Ben')]),
    ]);

    fireEvent.press(await screen.findByText('2 people have not arrived'));
    fireEvent.press(await screen.findByText('Ben'));

    expect(onNavigate).toHaveBeenCalledWith('EmployeeDetail', {
      employeeId: 'id-Ben',
    });
  });
});

describe('the bell', () => {
  it('shows only while an alert is on', async () => {
    const api = mockApi({
      'GET /alerts/summary': { isEnabled: true, unreadCount: 2 },
    });
    const { store } = renderScreen(AlertsButton, { api });
    await screen.findByRole('button', { name: 'Alerts, 2 unread' });

    api.routes['GET /alerts/summary'] = { isEnabled: false, unreadCount: 2 };
    act(() => {
      store.dispatch(apiSlice.util.invalidateTags(['alerts']));
    });

    await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
  });
});
