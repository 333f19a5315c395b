import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { remountDelayMs } from '../../components/app/ErrorBoundary';
import * as touchable from '../../components/buttons/Touchable';
import { typeSwitchDelayMs } from '../../components/marks/MarkPhotoStep';
import { resultDurationMs } from '../../components/marks/TimedResult';
import { createApiError, createFakeAdapters } from '../../testing';
import { createNewMark } from '../../testing/markServer';
import {
  createRosterEmployee,
  mockStationApi,
  testPin,
} from '../../testing/station';
import {
  advanceTime,
  enterCodeAndPin,
  pressButton,
  renderStation,
  showFaces,
  submitKeys,
} from '../../testing/stationScreen';
import * as stationClock from './StationClock';
import { idleTimeoutMs } from './useIdleTimer';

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

describe('PIN', () => {
  it('says how many tries are left', async () => {
    await renderStation();

    await enterCodeAndPin('1042', '0000');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
  });

  it('counts down a lockout', async () => {
    await renderStation();
    await submitKeys('1042');
    for (let index = 0; index < 5; index += 1) {
      await submitKeys('0000');
    }

    await advanceTime(10_000);

    expect(screen.getByText('Try again in 4:50')).toBeVisible();
  });

  it('refuses an inactive employee', async () => {
    const employee = createRosterEmployee({ status: 'inactive' });
    await renderStation({ api: mockStationApi([employee]) });

    await enterCodeAndPin();

    expect(
      screen.getByText('Not allowed – contact your administrator'),
    ).toBeVisible();
  });

  async function submitNewPin(newPin, repeatedPin) {
    await submitKeys('1042');
    pressButton('Change PIN');
    await submitKeys(testPin);
    fireEvent.changeText(screen.getByLabelText('New PIN'), newPin);
    fireEvent.changeText(
      screen.getByLabelText('Repeat the new PIN'),
      repeatedPin,
    );
    pressButton('Save PIN');
    await advanceTime();
  }

  it('is changed after the current one is entered', async () => {
    const { api } = await renderStation();

    await submitNewPin('13579', '13579');

    expect(screen.getByText('PIN changed')).toBeVisible();
    expect(api.getRequests('POST /devices/change-pin')).toMatchObject([
      { body: { employeeId: 'employee-1', newPin: '13579' } },
    ]);
  });

  it('is not changed when the two entries differ', async () => {
    const { api } = await renderStation();

    await submitNewPin('13579', '13570');

    expect(screen.getByText('The two PINs are different')).toBeVisible();
    expect(api.getRequests('POST /devices/change-pin')).toEqual([]);
  });
});

describe('photo', () => {
  it('confirms the name, type and time after one face', async () => {
    await renderStation();
    await enterCodeAndPin();

    await showFaces(1);

    for (const text of ['IN', 'Amara Okafor', '08:58']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it.each([
    [0, 'No face found'],
    [2, 'Only one person please'],
  ])('takes no photo of %d faces', async (faceCount, message) => {
    const { adapters } = await renderStation();
    await enterCodeAndPin();

    await showFaces(faceCount);

    expect(screen.getByText(message)).toBeVisible();
    expect(adapters.camera.resizePhoto).not.toHaveBeenCalled();
  });

  it('takes no photo of a face that only passes by', async () => {
    const { adapters } = await renderStation();
    await enterCodeAndPin();

    await showFaces(1, 200);
    await showFaces(0);

    expect(adapters.camera.resizePhoto).not.toHaveBeenCalled();
  });

  it('saves nothing when the photo itself has a second face', async () => {
    const { adapters, api } = await renderStation();
    adapters.camera.countFaces.mockResolvedValue(2);
    await enterCodeAndPin();

    await showFaces(1);

    expect(screen.getByText('Only one person please')).toBeVisible();
    expect(api.listStoredMarks()).toEqual([]);
  });

  it('links to the settings when the camera is blocked', async () => {
    const { adapters } = await renderStation();
    adapters.camera.getPermission.mockResolvedValue('blocked');
    await enterCodeAndPin();

    pressButton('Open settings');

    expect(adapters.system.openAppSettings).toHaveBeenCalled();
    expect(screen.queryByTestId('camera')).toBeNull();
  });

  it('offers no type switch without overnight shifts', async () => {
    await renderStation();

    await enterCodeAndPin();

    expect(screen.queryByText('Clock out instead')).toBeNull();
  });

  it('leaves time to switch the type with overnight shifts', async () => {
    const api = mockStationApi();
    api.state.org.overnightEnabled = true;
    await renderStation({ api });
    await enterCodeAndPin();
    await showFaces(1, typeSwitchDelayMs - 1);

    pressButton('Clock out instead');
    await advanceTime(1);
    await showFaces(1);

    expect(api.listStoredMarks()).toMatchObject([
      { type: 'out', typeOverridden: true },
    ]);
  });

  it("shows the server's refusal", async () => {
    const { api } = await renderStation();
    api.routes['POST /marks'] = createApiError(409, 'already_marked');
    await enterCodeAndPin();

    await showFaces(1);

    expect(screen.getByText('Already marked')).toBeVisible();
  });

  it('says that the storage is full', async () => {
    const { adapters } = await renderStation();
    jest
      .spyOn(adapters.files, 'moveToDocuments')
      .mockRejectedValue(new Error('ENOSPC'));
    await enterCodeAndPin();

    await showFaces(1);

    expect(screen.getByText('This phone’s storage is full')).toBeVisible();
  });
});

describe('return to the keypad', () => {
  it('follows the confirmation after three seconds', async () => {
    await renderStation();
    await enterCodeAndPin();
    await showFaces(1);

    await advanceTime(resultDurationMs);

    expect(screen.getByText('Employee code')).toBeVisible();
  });

  it('follows 20 idle seconds', async () => {
    await renderStation();
    await enterCodeAndPin();

    await advanceTime(idleTimeoutMs);

    expect(screen.getByText('Employee code')).toBeVisible();
  });

  it("follows Android's back button, which does not leave the app", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderStation();
    await submitKeys('1042');
    const listeners = addListener.mock.calls.map(([, listener]) => listener);

    const isHandled = await act(async () =>
      listeners.reverse().some(listener => listener()),
    );

    expect(isHandled).toBe(true);
    expect(screen.getByText('Employee code')).toBeVisible();
  });

  it("resets the previous person's language", async () => {
    await renderStation();
    pressButton('Español');
    await advanceTime();
    expect(screen.getByText('Código de empleado')).toBeVisible();

    await advanceTime(idleTimeoutMs);

    expect(screen.getByText('Employee code')).toBeVisible();
  });

  describe('after a crash that follows a PIN entry', () => {
    const pin = '739154';

    async function crashAfterPin() {
      jest.spyOn(console, 'error').mockImplementation(() => {});
      const adapters = createFakeAdapters();
      adapters.camera.CameraView = () => {
        throw new Error('camera view failed');
      };
      const api = mockStationApi([createRosterEmployee({ pin })]);
      await renderStation({ adapters, api });
      await enterCodeAndPin('1042', pin);
      return adapters.crashReporter;
    }

    it('happens unattended', async () => {
      await crashAfterPin();

      await advanceTime(remountDelayMs);

      expect(screen.getByText('Employee code')).toBeVisible();
    });

    it('reports the error and no digit', async () => {
      const { captureError, addSyncBreadcrumb } = await crashAfterPin();

      const [[error, ...otherArguments]] = captureError.mock.calls;
      expect({ ...error, message: error.message }).toEqual({
        message: 'camera view failed',
      });
      expect([...otherArguments, ...addSyncBreadcrumb.mock.calls]).toEqual([]);
    });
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
