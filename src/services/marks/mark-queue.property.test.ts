import fc from 'fast-check';
import { createFakeAdapters } from '../../testing/fakeAdapters';
import {
  createMarkServer,
  createNewMark,
  invalidMarkError,
} from '../../testing/markServer';
import { createApiError, createNetworkError } from '../../testing/mockApi';
import { requestTimeoutMs } from '../http';
import {
  confirmationTimeoutMs,
  MarkQueue,
  maxRetryDelayMs,
} from './mark-queue';
import { QueueStore } from './queue-store';

const ownerKey = 'org:org-1';
const dayMs = 86_400_000;

function waitForTimeout(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** What the network does with one request. `deliver` hands it to the server. */
const faults = {
  none: async deliver => deliver(),
  droppedRequest: () => Promise.reject(createNetworkError()),
  serverError: () => Promise.reject(createApiError(503, 'unavailable')),
  captivePortal: async () => ({ success: true }),
  async slowAnswer(deliver) {
    await waitForTimeout(2 * confirmationTimeoutMs);
    return deliver();
  },
  async lostAnswer(deliver) {
    await Promise.allSettled([faults.none(deliver)]);
    await waitForTimeout(requestTimeoutMs);
    throw createNetworkError('timeout');
  },
};

/** The employee id says how the server treats the mark. */
function refuseMark({ employeeId, offline }) {
  if (employeeId.startsWith('invalid')) {
    return invalidMarkError;
  }
  if (employeeId.startsWith('inactive') && !offline) {
    return createApiError(403, 'employee_not_allowed');
  }
}

/** A phone whose process can be killed before or after any disk or network operation. */
class SimulatedPhone {
  adapters = createFakeAdapters();
  server = createMarkServer(refuseMark);
  /** The marks in the order taken, each with the outcome that its person saw, if any. */
  attempts = [];
  process;

  constructor(readonly pendingFaults) {}

  async startProcess() {
    this.killProcess();
    const process = { remainingStepCount: Infinity, queue: undefined };
    const passStep = () =>
      process.remainingStepCount-- > 0 ? undefined : new Promise(() => {});
    const guardOperation =
      operation =>
      async (...args) => {
        await passStep();
        try {
          return await operation(...args);
        } finally {
          await passStep();
        }
      };
    const guardMethods = object =>
      Object.fromEntries(
        Object.entries(object).map(([name, method]) => [
          name,
          name === 'getDocumentUri' ? method : guardOperation(method),
        ]),
      );
    const database = guardMethods(await this.adapters.openQueueDatabase());
    const platform = {
      ...this.adapters,
      files: guardMethods(this.adapters.files),
      openQueueDatabase: async () => database,
    };
    process.queue = new MarkQueue({
      ownerKey,
      platform,
      store: new QueueStore(platform),
      sendRequest: guardOperation(request =>
        faults[this.pendingFaults.shift() ?? 'none'](() =>
          this.server.receiveMark(request),
        ),
      ),
    });
    this.process = process;
    process.queue.start();
  }

  killProcess() {
    if (this.process) {
      this.process.remainingStepCount = 0;
      this.process.queue.stop();
    }
  }

  async recordMark(employeeKind) {
    const index = this.attempts.length;
    const attempt = {
      mark: createNewMark(index, { employeeId: `${employeeKind}-${index}` }),
    };
    this.attempts.push(attempt);
    this.process.queue
      .recordMark(attempt.mark, `file:///cache/${index}.jpg`, null)
      .then(outcome => (attempt.outcome = outcome.kind));
    await jest.advanceTimersByTimeAsync(confirmationTimeoutMs);
  }

  async runStep({ action, value }) {
    if (action === 'recordMark') {
      await this.recordMark(value);
    } else if (action === 'killAfterSteps') {
      this.process.remainingStepCount = value;
    } else if (action === 'setConnected') {
      this.adapters.network.setConnected(value);
    } else if (action === 'changeClock') {
      jest.setSystemTime(Date.now() + value);
    } else {
      await jest.advanceTimersByTimeAsync(value);
    }
    if (this.process.remainingStepCount <= 0) {
      await this.startProcess();
    }
  }

  /** Lets the remaining faults pass, with no help but the network's return. */
  async recoverFromFaults() {
    this.process.remainingStepCount = Infinity;
    this.adapters.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(
      (this.pendingFaults.length + 2) * (maxRetryDelayMs + requestTimeoutMs),
    );
  }
}

function createStep(action, value, weight = 1) {
  const arbitrary = fc.record({ action: fc.constant(action), value });
  return { arbitrary, weight };
}

const employeeKinds = fc.constantFrom(
  'active',
  'active',
  'inactive',
  'invalid',
);
const steps = fc.array(
  fc.oneof(
    createStep('recordMark', employeeKinds, 5),
    createStep('killAfterSteps', fc.nat(30), 2),
    createStep('setConnected', fc.boolean()),
    createStep('changeClock', fc.integer({ min: -dayMs, max: dayMs })),
    createStep('wait', fc.nat(maxRetryDelayMs)),
  ),
  { maxLength: 30, size: 'max' },
);
const faultNames = fc.array(fc.constantFrom(...Object.keys(faults)), {
  maxLength: 20,
  size: 'max',
});

/** Runs `checkPhone` on the state after each generated run. */
function assertAfterFaults(checkPhone) {
  return fc.assert(
    fc.asyncProperty(steps, faultNames, async (stepList, faultList) => {
      jest.clearAllTimers();
      const phone = new SimulatedPhone([...faultList]);
      await phone.startProcess();
      for (const step of stepList) {
        await phone.runStep(step);
      }
      await phone.recoverFromFaults();
      await checkPhone(phone);
    }),
    { seed: 20270110, numRuns: 150 },
  );
}

function listEmployeeIds(phone, outcome) {
  return phone.attempts
    .filter(attempt => attempt.outcome === outcome)
    .map(({ mark }) => mark.employeeId);
}

function listStoredEmployeeIds(phone) {
  return phone.server.listMarks().map(mark => mark.employeeId);
}

const isInvalid = employeeId => employeeId.startsWith('invalid');

let randomCallCount = 0;

beforeEach(() => {
  jest.useFakeTimers();
  // Repeatable retry jitter. The values must differ: sql.js names its databases by them.
  jest
    .spyOn(Math, 'random')
    .mockImplementation(() => (++randomCallCount * Math.SQRT2) % 1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('stores each confirmed valid mark exactly once, in order', () =>
  assertAfterFaults(phone => {
    const confirmedIds = listEmployeeIds(phone, 'confirmed');

    expect(
      listStoredEmployeeIds(phone).filter(id => confirmedIds.includes(id)),
    ).toEqual(confirmedIds.filter(id => !isInvalid(id)));
  }));

it('never stores a mark that its person saw refused', () =>
  assertAfterFaults(phone => {
    const refusedIds = listEmployeeIds(phone, 'refused');

    expect(
      listStoredEmployeeIds(phone).filter(id => refusedIds.includes(id)),
    ).toEqual([]);
  }));

it('ends with only the invalid marks and their photos, set aside', () =>
  assertAfterFaults(async phone => {
    const marks = await new QueueStore(phone.adapters).listLatestMarks(
      ownerKey,
      100,
    );
    const photoNames = await phone.adapters.files.listDocuments(
      'queued-photos',
    );

    expect(
      marks.filter(mark => !mark.rejectionCode || !isInvalid(mark.employeeId)),
    ).toEqual([]);
    expect(marks.map(mark => mark.employeeId)).toEqual(
      expect.arrayContaining(
        listEmployeeIds(phone, 'confirmed').filter(isInvalid),
      ),
    );
    expect(photoNames.sort()).toEqual(
      marks.map(({ id }) => `${id}.jpg`).sort(),
    );
  }));
