import { createNetworkError } from '../../testing/mockApi';
import {
  createRosterEmployee,
  launchStation,
  pairAndLoadRoster,
  testPin,
} from '../../testing/station';
import { rosterRefreshTimeoutMs } from './station-sync';

async function startStation() {
  const context = await launchStation();
  await pairAndLoadRoster(context.station);
  return { ...context, clocking: context.station.getSession().clocking };
}

async function enterWrongPins(clocking, code, count) {
  const results = [];
  for (let index = 0; index < count; index += 1) {
    results.push(await clocking.verifyPin(code, '0000'));
  }
  return results;
}

async function recordMark(clocking) {
  const { employee } = await clocking.verifyPin('1042', testPin);
  const choice = { type: 'in', typeOverridden: false };
  return clocking.recordMark(employee, choice, 'file:///cache/photo.jpg');
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('accepts a PIN after a cold start without a network', async () => {
  const { adapters } = await startStation();
  adapters.network.setConnected(false);

  const { station, api } = await launchStation({ adapters });
  const result = await station.getSession().clocking.verifyPin('1042', testPin);

  expect(result).toMatchObject({ employee: { name: 'Amara Okafor' } });
  expect(api.getRequests('GET /devices/roster')).toEqual([]);
});

it('answers an unknown code like a wrong PIN', async () => {
  const { clocking } = await startStation();

  expect(await enterWrongPins(clocking, '9999', 5)).toEqual(
    await enterWrongPins(clocking, '1042', 5),
  );
});

it('refreshes the roster before it reports a wrong PIN', async () => {
  const { clocking, api } = await startStation();
  api.state.employees = [createRosterEmployee({ pin: '1357' })];

  expect(await clocking.verifyPin('1042', '1357')).toMatchObject({
    kind: 'accepted',
  });
});

it('waits one second at most for that refresh', async () => {
  const { clocking, api } = await startStation();
  api.routes['GET /devices/roster'] = () => new Promise(() => {});

  const result = clocking.verifyPin('1042', '0000');
  await jest.advanceTimersByTimeAsync(rosterRefreshTimeoutMs);

  expect(await result).toEqual({ kind: 'wrong', remainingAttemptCount: 4 });
});

it('counts a wrong PIN when the app ends during that refresh', async () => {
  const { clocking, api, adapters } = await startStation();
  api.routes['GET /devices/roster'] = () => new Promise(() => {});
  void clocking.verifyPin('1042', '0000');

  const { station } = await launchStation({ adapters });

  expect(await station.getSession().clocking.verifyPin('1042', '0000')).toEqual(
    { kind: 'wrong', remainingAttemptCount: 3 },
  );
});

it('accepts an employee whom that refresh shows as active again', async () => {
  const { clocking, api } = await startStation();
  api.state.employees = [createRosterEmployee({ status: 'inactive' })];
  api.emitEvent('employee:changed');
  await jest.advanceTimersByTimeAsync(0);

  api.state.employees = [createRosterEmployee()];

  expect(await clocking.verifyPin('1042', testPin)).toMatchObject({
    kind: 'accepted',
  });
});

it.each(['pending', 'inactive', 'rejected'])(
  'does not allow a %s employee',
  async status => {
    const { clocking, api } = await startStation();
    api.state.employees = [createRosterEmployee({ code: '7', status })];

    expect(await clocking.verifyPin('7', testPin)).toEqual({
      kind: 'not_allowed',
    });
  },
);

it('refuses the right PIN while the code is locked', async () => {
  const { clocking } = await startStation();
  await enterWrongPins(clocking, '1042', 5);

  expect(await clocking.verifyPin('1042', testPin)).toMatchObject({
    kind: 'locked',
  });
});

it('forgets the wrong PINs after the right one', async () => {
  const { clocking } = await startStation();
  await enterWrongPins(clocking, '1042', 4);

  await clocking.verifyPin('1042', testPin);

  expect(await clocking.verifyPin('1042', '0000')).toMatchObject({
    remainingAttemptCount: 4,
  });
});

it('reports an offline lockout after reconnecting', async () => {
  const { clocking, adapters, api } = await startStation();
  adapters.network.setConnected(false);
  await enterWrongPins(clocking, '1042', 5);

  adapters.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.getRequests('POST /devices/lockouts')).toMatchObject([
    { body: { employeeId: 'employee-1' } },
  ]);
});

it('sends the proof with a mark, and not the PIN', async () => {
  const { clocking, api } = await startStation();

  await recordMark(clocking);

  const [{ form }] = api.getRequests('POST /marks');
  expect(form.fields.pinProof).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(form.fields)).not.toContain(testPin);
});

it('knows of a stored mark before the next roster refresh', async () => {
  const { clocking, api } = await startStation();
  api.routes['GET /devices/roster'] = createNetworkError();

  await recordMark(clocking);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await clocking.getNextMark('employee-1', api.state.org)).toEqual({
    type: 'out',
    isDuplicate: true,
  });
});

it('learns of a mark at another station from its event', async () => {
  const { clocking, api } = await startStation();
  const at = '2027-01-14T08:00:00Z';

  api.emitEvent('mark:created', {
    employeeId: 'employee-1',
    lastMark: { type: 'in', at, shiftStartedAt: at },
  });

  expect(await clocking.getNextMark('employee-1', api.state.org)).toMatchObject(
    { type: 'out' },
  );
});
