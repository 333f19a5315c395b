import { act, fireEvent, screen } from '@testing-library/react-native';
import * as touchable from '../../components/buttons/Touchable';
import { resultDurationMs } from '../../components/marks/TimedResult';
import { createNewMark } from '../../testing/markServer';
import { mockStationApi } from '../../testing/station';
import {
  advanceTime,
  enterCodeAndPin,
  pressButton,
  renderStation,
  showFaces,
  submitKeys,
} from '../../testing/stationScreen';
import * as stationClock from './StationClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T08:58:00Z') }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('keypad', () => {
  it("shows the site and the organisation's time", async () => {
    const api = mockStationApi();
    api.state.org.timeZone = 'Asia/Tokyo';

    await renderStation({ api });

    expect(screen.getByText('North Warehouse')).toBeVisible();
    expect(screen.getByText('17:58')).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    const { adapters } = await renderStation();

    expect(adapters.system.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('takes a code of letters and digits', async () => {
    await renderStation();

    ['Letters', /^K$/, 'Digits'].forEach(pressButton);
    await submitKeys('7');

    expect(screen.getByText('Employee code K7')).toBeVisible();
  });

  it('renders neither the clock nor a key again on a press', async () => {
    const renderClock = jest.spyOn(stationClock, 'StationClock');
    const renderTouchable = jest.spyOn(touchable, 'Touchable');
    await renderStation();
    pressButton(/^1$/);
    renderClock.mockClear();
    renderTouchable.mockClear();

    pressButton(/^2$/);

    expect(renderClock).not.toHaveBeenCalled();
    expect(
      renderTouchable.mock.calls.map(([props]) => props['aria-label']),
    ).toEqual(['Delete']);
  });

  it('says that the clock is wrong', async () => {
    const api = mockStationApi();
    api.state.device.clockSkewSeconds = -121;

    await renderStation({ api });

    expect(screen.getByText(/Clock is wrong/)).toBeVisible();
  });

  it('responds while 1,000 queued marks drain in order', async () => {
    const { api, services } = await renderStation();
    const marks = Array.from({ length: 1_000 }, (_, index) =>
      createNewMark(index, { employeeId: `colleague-${index}` }),
    );
    for (const mark of marks) {
      await services.queueStore.insertMark('org:org-1', mark, 'file:///photo');
    }
    const receiveMark = api.routes['POST /marks'];
    api.routes['POST /marks'] = request =>
      new Promise(resolve =>
        setTimeout(() => resolve(receiveMark(request)), 10),
      );
    services.station.synchronize();
    await advanceTime(5_000);

    await enterCodeAndPin();

    expect(screen.getByText('Hello, Amara')).toBeVisible();
    expect(api.listStoredMarks().length).toBeLessThan(marks.length);
    await advanceTime(6_000);
    expect(api.listStoredMarks().map(({ id }) => id)).toEqual(
      marks.map(({ id }) => id),
    );
  });
});

it('offers no text menu in the password field for leaving kiosk mode', async () => {
  await renderStation();

  fireEvent(
    screen.getByRole('button', { name: 'North Warehouse' }),
    'longPress',
  );

  expect(screen.getByLabelText('Administrator’s password')).toHaveProp(
    'contextMenuHidden',
    true,
  );
});

it('opens the unsent marks from the offline badge', async () => {
  const { adapters } = await renderStation();
  act(() => adapters.network.setConnected(false));
  await enterCodeAndPin();
  await showFaces(1);
  await advanceTime(resultDurationMs);

  pressButton('Offline – 1 queued');

  expect(await screen.findByText('IN · 14 Jan, 08:58')).toBeOnTheScreen();
});

it('shows "Station disabled" as soon as the event arrives', async () => {
  const { api } = await renderStation();

  act(() =>
    api.emitEvent('device:status', { ...api.state.device, status: 'disabled' }),
  );

  expect(screen.getByText('Station disabled')).toBeVisible();
  api.state.device.status = 'disabled';
  await advanceTime();
});
