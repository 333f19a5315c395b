import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createFakeAdapters,
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { createReportRow } from '../../../testing/reports';
import { ReportsScreen } from './ReportsScreen';

const cleanCheck = {
  missingOutCount: 0,
  stillInCount: 0,
  openReviewCount: 0,
  stations: [],
};
const openInterval = { in: '2027-01-13T08:45:00Z', out: null };

function renderReports(rows = [createReportRow()], routes = {}) {
  const api = mockApi({
    'GET /reports': createPage(rows),
    'GET /reports/totals': {
      workedHours: 3214.75,
      missingOutCount: 2,
      days: [],
    },
    'GET /reports/export-check': cleanCheck,
    'GET /reports/export': 'date,worked_hours\r\n',
    ...routes,
  });
  const adapters = createFakeAdapters();
  const { onNavigate } = renderScreen(ReportsScreen, { api, adapters });
  return { api, adapters, onNavigate };
}

function pickRange(from: string, to: string) {
  fireEvent(
    screen.getByLabelText('From'),
    'change',
    new Date(`${from}T12:00Z`),
  );
  fireEvent(screen.getByLabelText('To'), 'change', new Date(`${to}T12:00Z`));
}

describe('the report', () => {
  it('shows the total of the whole range', async () => {
    renderReports();

    expect(await screen.findByText('3,214.75')).toBeVisible();
    expect(screen.getByText('2 missing out')).toBeVisible();
  });

  it.each([
    ['09:00 – 17:30', {}],
    [
      '08:45 – missing out',
      { intervals: [openInterval], flags: ['missing_out'] },
    ],
    [
      '08:45 – still in',
      { intervals: [openInterval], flags: ['missing_out'], stillIn: true },
    ],
    [
      '08:45 – still in · missing out',
      {
        intervals: [openInterval, openInterval],
        flags: ['missing_out'],
        stillIn: true,
      },
    ],
    [
      'missing in – 17:00',
      {
        intervals: [{ in: null, out: '2027-01-13T17:00:00Z' }],
        flags: ['missing_in'],
      },
    ],
    [
      '08:45 – 01:00 next day · over 14 hours',
      {
        intervals: [{ ...openInterval, out: '2027-01-14T01:00:00Z' }],
        flags: ['long_interval'],
      },
    ],
  ])('words a day as "%s"', async (expected, overrides) => {
    renderReports([createReportRow(overrides)]);

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('says when the range has no marks', async () => {
    renderReports([]);

    expect(await screen.findByText('No marks in this range')).toBeVisible();
    expect(screen.queryByText('Export CSV')).toBeNull();
  });

  it('loads again after a failure', async () => {
    const { api } = renderReports([], { 'GET /reports': createNetworkError() });
    await screen.findByText('No connection');
    api.routes['GET /reports'] = createPage([createReportRow()]);

    await pressButton('Try again');

    expect(await screen.findByText('Amara Okafor')).toBeVisible();
  });

  it('opens the day of a row', async () => {
    const { onNavigate } = renderReports();

    await pressButton(/Amara Okafor/);

    expect(onNavigate).toHaveBeenCalledWith('WorkDay', {
      employeeId: 'employee-1',
      employeeName: 'Amara Okafor',
      workDate: '2027-01-13',
    });
  });
});

describe('the filters', () => {
  it('requests the chosen range', async () => {
    const { api } = renderReports([]);
    await pressButton(/–/);

    pickRange('2026-03-01', '2026-03-31');
    await pressButton('Apply');

    await screen.findByText('No marks in this range');
    expect(api.getRequests('GET /reports').at(-1).params).toMatchObject({
      from: '2026-03-01',
      to: '2026-03-31',
    });
  });

  it('refuses a range of 32 days', async () => {
    renderReports([]);
    await pressButton(/–/);

    pickRange('2026-03-01', '2026-04-01');

    expect(await screen.findByText('Choose 31 days or fewer')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });
});

describe('the export', () => {
  it('exports the rows of the chosen site', async () => {
    const { api, adapters } = renderReports();
    await pressButton('All sites');
    fireEvent.press(await screen.findByText('Main site'));

    await pressButton('Export CSV');

    await waitFor(() => expect(adapters.share.shareFile).toHaveBeenCalled());
    expect(api.getRequests('GET /reports/export')[0].params.siteId).toBe(
      'site-1',
    );
  });

  it('first lists what could still change the hours', async () => {
    const stations = [{ id: 'device-1', name: 'Till', queuedMarkCount: 3 }];
    const { api } = renderReports(undefined, {
      'GET /reports/export-check': {
        ...cleanCheck,
        missingOutCount: 2,
        stations,
      },
    });

    await pressButton('Export CSV');

    expect(await screen.findByText('2 missing outs')).toBeVisible();
    expect(screen.getByText('Has 3 unsent marks')).toBeVisible();
    expect(api.getRequests('GET /reports/export')).toEqual([]);
  });

  it('goes ahead on "Export anyway"', async () => {
    const { adapters } = renderReports(undefined, {
      'GET /reports/export-check': { ...cleanCheck, stillInCount: 1 },
    });
    await pressButton('Export CSV');

    await pressButton('Export anyway');

    await waitFor(() => expect(adapters.share.shareFile).toHaveBeenCalled());
  });

  it('shares nothing when the download fails', async () => {
    const { adapters } = renderReports(undefined, {
      'GET /reports/export': createNetworkError(),
    });

    await pressButton('Export CSV');

    expect(await screen.findByText('No connection')).toBeVisible();
    expect(adapters.share.shareFile).not.toHaveBeenCalled();
  });

  it('says when the file cannot be written', async () => {
    const { adapters } = renderReports();
    adapters.files.writeCacheFile = () => Promise.reject(new Error('ENOSPC'));

    await pressButton('Export CSV');

    expect(await screen.findByText(/has free space/)).toBeVisible();
  });
});
