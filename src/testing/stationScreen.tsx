import { act, fireEvent, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { usePlatform } from '../platform/PlatformContext';
import { StationNavigator } from '../navigation/StationNavigator';
import { restoreStation } from '../redux/slices/stationSlice';
import { createTestStore } from './createTestStore';
import { createFakeAdapters } from './fakeAdapters';
import { renderScreen } from './renderScreen';
import { mockStationApi, pairAndLoadRoster, testPin } from './station';

function StationRoot() {
  return (
    <ErrorBoundary onError={usePlatform().crashReporter.captureError}>
      <StationNavigator />
    </ErrorBoundary>
  );
}

/** Lets timers and promises run for `durationMs`. Needs Jest's fake timers. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders a paired station at its keypad. */
export async function renderStation({
  api = mockStationApi(),
  adapters = createFakeAdapters(),
} = {}) {
  const context = createTestStore({ api, adapters, account: null });
  await context.store.dispatch(restoreStation());
  await pairAndLoadRoster(context.services.station);
  const view = renderScreen(StationRoot, { context });
  await advanceTime();
  return view;
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export async function submitKeys(keys) {
  [...keys].forEach(key => pressButton(new RegExp(`^${key}$`)));
  pressButton('Continue');
  await advanceTime();
}

export async function enterCodeAndPin(code = '1042', pin = testPin) {
  await submitKeys(code);
  await submitKeys(pin);
}

export async function showFaces(faceCount, durationMs = 400) {
  fireEvent(screen.getByTestId('camera'), 'faceCount', faceCount);
  await advanceTime();
  await advanceTime(durationMs);
}
