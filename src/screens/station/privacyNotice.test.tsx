import { fireEvent, screen } from '@testing-library/react-native';
import { mockStationApi } from '../../testing/station';
import {
  advanceTime,
  pressButton,
  renderStation,
} from '../../testing/stationScreen';
import { idleTimeoutMs } from './useIdleTimer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openNotice(api = mockStationApi()) {
  await renderStation({ api });
  pressButton('Privacy');
  await advanceTime(1_000);
}

it("states the organisation's retention", async () => {
  const api = mockStationApi();
  api.state.org.photoRetentionDays = 90;

  await openNotice(api);

  expect(screen.getByText(/deleted after 90 days/)).toBeOnTheScreen();
});

it('closes after the idle timeout', async () => {
  await openNotice();

  await advanceTime(idleTimeoutMs);
  await advanceTime(1_000);

  expect(screen.queryByText('What is collected')).toBeNull();
});

it('stays open while it is being touched', async () => {
  await openNotice();
  await advanceTime(idleTimeoutMs / 2);

  fireEvent(screen.getByText('Your photos'), 'touchStart');
  await advanceTime(idleTimeoutMs - 2_000);
  await advanceTime(1_000);

  expect(screen.getByText('What is collected')).toBeOnTheScreen();
});
