import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { remountDelayMs } from '../../components/app/ErrorBoundary';
import { resultDurationMs } from '../../components/marks/TimedResult';
import { createFakeAdapters } from '../../testing';
import { createRosterEmployee, mockStationApi } from '../../testing/station';
import {
  advanceTime,
  enterCodeAndPin,
  pressButton,
  renderStation,
  showFaces,
  submitKeys,
} from '../../testing/stationScreen';
import { idleTimeoutMs } from './useIdleTimer';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T08:58:00Z') }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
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
