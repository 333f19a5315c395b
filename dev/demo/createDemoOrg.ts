import moment from 'moment-timezone';
import type { LoginRequest, Site } from '../../src/redux/api/endpoints.gen';
import type { ApiClient } from '../api/ApiClient';
import { OrgClient, type EmployeeWithPin } from '../api/OrgClient';
import type { StationClient } from '../api/StationClient';
import { runQuery } from '../runner/database';
import { DEMO_SITES, type DemoSite } from './demoSites';
import { planMarks } from './planMarks';
import { DEMO_PIN } from './testLogins';

const APPLICANT = { name: 'Jonah Whitfield', code: '1049', pin: DEMO_PIN };

const CORRECTION_REASONS = [
  'Took a delivery before clocking in',
  'Queue at the station during the safety briefing',
  'Opened up before the tablet was switched on',
];

export interface DemoOptions {
  admin: LoginRequest;
  /** The first employee's account. With it, one more person's enrollment awaits approval. */
  employeeLogin?: LoginRequest;
  timeZone: string;
  databaseUrl: string;
  /** How many days of history precede today. */
  dayCount: number;
}

export interface DemoOrg {
  org: OrgClient;
  sites: Site[];
  stations: StationClient[];
  employees: EmployeeWithPin[];
}

export async function createDemoOrg(
  api: ApiClient,
  options: DemoOptions,
): Promise<DemoOrg> {
  const { admin, employeeLogin, timeZone, databaseUrl, dayCount } = options;
  const org = await OrgClient.register(api, {
    ...admin,
    orgName: 'Harbour Foods',
    timeZone,
  });
  await org.updateSettings({
    employeeModeAllowed: true,
    overtimeThresholdHours: 40,
  });

  const demo: DemoOrg = { org, sites: [], stations: [], employees: [] };
  for (const demoSite of DEMO_SITES) {
    await populateSite(demo, demoSite, dayCount);
  }
  await backdateMarkArrival(databaseUrl, org.details.id);
  await correctMarks(demo);
  if (employeeLogin !== undefined) {
    await org.createEmployeeAccount(demo.employees[0], employeeLogin);
    await org.enroll(
      { ...employeeLogin, email: createEmail(APPLICANT.name) },
      APPLICANT,
    );
  }
  await Promise.all(
    demo.stations.map((station, index) =>
      station.api.post('/devices/heartbeat', {
        queuedMarkCount: 0,
        batteryPercent: 100 - index * 17,
      }),
    ),
  );
  return demo;
}

async function populateSite(
  demo: DemoOrg,
  demoSite: DemoSite,
  dayCount: number,
): Promise<void> {
  const { org } = demo;
  const site =
    demo.sites.length === 0
      ? await org.api.patch<Site>(`/sites/${org.mainSite.id}`, {
          name: demoSite.name,
        })
      : await org.createSite(demoSite.name);
  const stations = await Promise.all(
    demoSite.stations.map(({ name, model }) =>
      org.pairStation(name, site.id, model),
    ),
  );
  const employees = await Promise.all(
    demoSite.employeeNames.map(name =>
      org.createEmployee({
        name,
        email: createEmail(name),
        siteId: site.id,
        pin: DEMO_PIN,
      }),
    ),
  );

  await Promise.all(
    employees.map(async (employee, index) => {
      const station = stations[index % stations.length];
      const shift = demoSite.shifts[index % demoSite.shifts.length];
      const employeeIndex = demo.employees.length + index;
      for (const mark of planMarks(
        employeeIndex,
        shift,
        org.details.timeZone,
        dayCount,
      )) {
        await station.recordMark(employee, mark);
      }
    }),
  );
  await assignShifts(org, demoSite, employees, org.getDate(dayCount));
  demo.sites.push(site);
  demo.stations.push(...stations);
  demo.employees.push(...employees);
}

async function assignShifts(
  org: OrgClient,
  { shifts }: DemoSite,
  employees: EmployeeWithPin[],
  from: string,
): Promise<void> {
  for (const [
    shiftIndex,
    { name, weekdays, startMinute, durationMinutes },
  ] of shifts.entries()) {
    const shift = await org.createShift({
      name,
      weekdays,
      startTime: formatMinuteOfDay(startMinute),
      endTime: formatMinuteOfDay(startMinute + durationMinutes),
    });
    await org.assignShift(
      shift,
      employees.filter((_, index) => index % shifts.length === shiftIndex),
      from,
    );
  }
}

function formatMinuteOfDay(minute: number): string {
  return moment.utc(0).add(minute, 'minutes').format('HH:mm');
}

/** Moves the oldest mark of a few employees 15 minutes earlier. */
async function correctMarks({ org, employees }: DemoOrg): Promise<void> {
  for (const [index, reason] of CORRECTION_REASONS.entries()) {
    const marks = await org.listMarks(employees[index * 20 + 3]);
    const mark = marks.at(0);
    if (mark !== undefined) {
      const at = new Date(Date.parse(mark.at) - 15 * 60_000);
      await org.api.post('/corrections', {
        action: 'change_time',
        markId: mark.id,
        at,
        reason,
      });
    }
  }
}

function createEmail(name: string): string {
  const words = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .split(' ');
  return `${words[0]}.${words[words.length - 1]}@example.com`;
}

/**
 * The API accepts a past mark only as an offline upload, and flags it after 72
 * hours. This makes the history look as if each mark had arrived on time.
 */
async function backdateMarkArrival(
  databaseUrl: string,
  orgId: string,
): Promise<void> {
  await runQuery(
    databaseUrl,
    `UPDATE marks SET received_at = at, offline = false, late_sync = false, needs_review = false
     WHERE org_id = $1`,
    [orgId],
  );
}
