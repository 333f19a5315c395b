import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMark,
  createNetworkError,
  createPage,
  mockApi,
  renderScreen,
  pressButton,
} from '../../../testing';
import { CorrectionsScreen } from './CorrectionsScreen';

function createItem(kind, markOverrides = {}, suggestedCorrection = undefined) {
  return {
    kind,
    mark: createMark(markOverrides),
    enrolledPhotoRef: null,
    suggestedCorrection,
  };
}

const missingOut = createItem(
  'missing_out',
  { id: 'mark-1' },
  { at: '2027-01-13T17:30:00Z' },
);
const lateMark = createItem('flagged_mark', {
  id: 'mark-2',
  flags: ['late_sync'],
  receivedAt: '2027-01-18T10:00:00Z',
});

function renderCorrections(items, routes = {}) {
  const api = mockApi({
    'GET /review': createPage(items),
    'GET /review/count': { count: items.length },
    'GET /mark-requests': createPage([]),
    'POST /review/decisions': ({ body }) => ({
      decidedCount: body.items.length,
      skipped: [],
    }),
    ...routes,
  });
  return { api, ...renderScreen(CorrectionsScreen, { api }) };
}

function getDecisions(api) {
  return api.getRequests('POST /review/decisions').map(({ body }) => body);
}

describe('to review', () => {
  it('says when there is nothing', async () => {
    renderCorrections([]);

    expect(await screen.findByText('Nothing to review')).toBeVisible();
  });

  it.each([
    [
      'Clocked in at 09:00 and never out, so that time counts 0 hours.',
      missingOut,
    ],
    ['It arrived over 3 days late, on 18 Jan, 10:00.', lateMark],
    [
      'The phone’s clock was 40 minutes behind.',
      createItem('flagged_mark', {
        flags: ['clock_skew'],
        clockSkewSeconds: -2400,
      }),
    ],
    [
      'The station was disabled. This mark counts only if you accept it.',
      createItem('flagged_mark', {
        flags: ['pending_review'],
        reviewCause: 'station_disabled',
      }),
    ],
  ])('explains: %s', async (expected, item) => {
    renderCorrections([item]);

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('opens the likely fix with its time and reason filled in', async () => {
    const { onNavigate } = renderCorrections([missingOut]);

    await pressButton('Add OUT at 17:30');

    expect(onNavigate).toHaveBeenCalledWith('CorrectMark', {
      action: 'add',
      employee: { id: 'employee-1', name: 'Amara Okafor' },
      type: 'out',
      at: '2027-01-13T17:30:00Z',
      reason: 'Forgot to clock out',
    });
  });

  it('removes a flagged mark that is accepted', async () => {
    const { api } = renderCorrections([lateMark]);
    await screen.findByText('Synced late');
    api.routes['GET /review'] = createPage([]);

    await pressButton('Accept');

    expect(await screen.findByText('Nothing to review')).toBeVisible();
    expect(getDecisions(api)).toEqual([
      {
        decision: 'accept',
        items: [{ kind: 'flagged_mark', markId: 'mark-2' }],
      },
    ]);
  });

  it('warns before a missing out is accepted', async () => {
    const { api } = renderCorrections([missingOut]);

    await pressButton('Accept');

    expect(
      await screen.findByText(/1 day still has a mark missing/),
    ).toBeVisible();
    expect(getDecisions(api)).toEqual([]);
  });

  it('voids only the selected items, with one reason', async () => {
    const { api } = renderCorrections([missingOut, lateMark]);
    await pressButton('Select');
    fireEvent.press(screen.getByText('Synced late'));
    await pressButton('Void');

    fireEvent.press(await screen.findByText('Wrong person'));
    await pressButton('Void');

    await screen.findByText('1 voided');
    expect(getDecisions(api)).toEqual([
      {
        decision: 'void',
        reason: 'Wrong person',
        items: [{ kind: 'flagged_mark', markId: 'mark-2' }],
      },
    ]);
  });

  it('shows the resulting hours before a bulk void', async () => {
    const day = {
      employeeId: 'amara',
      employeeName: 'Amara Okafor',
      workDate: '2027-01-13',
      previousWorkedHours: 7,
      workedHours: 3,
    };
    renderCorrections([missingOut, lateMark], {
      'POST /corrections/preview-voids': { days: [day] },
    });
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Void');

    expect(await screen.findByText('3.00 h')).toBeVisible();
    expect(screen.getByText('13 Jan · Was 7.00 h')).toBeVisible();
  });

  it('voids once a mark that is listed twice', async () => {
    const { api } = renderCorrections([
      lateMark,
      { ...lateMark, kind: 'missing_out' },
    ]);
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Void');

    fireEvent.press(await screen.findByText('Wrong person'));
    await pressButton('Void');

    await screen.findByText('1 voided');
    expect(getDecisions(api)[0].items).toHaveLength(1);
  });

  it('says why an item was skipped', async () => {
    renderCorrections([lateMark], {
      'POST /review/decisions': {
        decidedCount: 0,
        skipped: [{ markId: 'mark-2', code: 'already_marked' }],
      },
    });

    await pressButton('Accept');

    expect(await screen.findByText(/1 skipped: Within a minute/)).toBeVisible();
  });

  it('says when a decision fails', async () => {
    renderCorrections([lateMark], {
      'POST /review/decisions': createNetworkError(),
    });

    await pressButton('Accept');

    expect(await screen.findByText('No connection')).toBeVisible();
  });
});

it('lists a correction in the history with its reason and author', async () => {
  const correction = {
    id: 'correction-1',
    action: 'change_time',
    mark: createMark(),
    previousAt: '2027-01-12T23:10:00Z',
    reason: 'Clock was wrong',
    author: 'admin@example.com',
    createdAt: '2027-01-14T10:00:00Z',
  };
  renderCorrections([], { 'GET /corrections': createPage([correction]) });

  fireEvent.press(screen.getByText('History'));

  expect(
    await screen.findByText('Moved IN from 12 Jan, 23:10 to 09:00'),
  ).toBeVisible();
  expect(screen.getByText('“Clock was wrong”')).toBeVisible();
  expect(screen.getByText('admin@example.com')).toBeVisible();
});

it('opens the void of a mark from the photo grid', async () => {
  const { onNavigate } = renderCorrections([], {
    'GET /marks': createPage([createMark()]),
  });
  fireEvent.press(screen.getByText('Photos'));
  await pressButton('Amara Okafor · IN 09:00 · Photo deleted');

  await pressButton('Void');

  expect(onNavigate).toHaveBeenCalledWith('CorrectMark', {
    action: 'void',
    mark: createMark(),
  });
});
