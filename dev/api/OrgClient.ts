import moment from 'moment-timezone';
import { randomUUID } from 'node:crypto';
import type {
  AuthSession,
  CorrectionResult,
  CreatedEmployee,
  CreateEmployeeRequest,
  Employee,
  LoginRequest,
  Mark,
  MarkPage,
  MarkType,
  Org,
  Pairing,
  PairingCode,
  RegisterOrgRequest,
  Shift,
  ShiftRequest,
  Site,
  SiteList,
  UpdateOrgRequest,
} from '../../src/redux/api/endpoints.gen';
import type { ApiClient } from './ApiClient';
import { createPhotoForm } from './formData';
import { StationClient } from './StationClient';

export type EmployeeWithPin = Employee & { pin: string };

interface EnrollmentFields {
  name: string;
  code: string;
  pin: string;
  siteId?: string;
}

/** An organisation, operated by its administrator through the public API. */
export class OrgClient {
  private employeeCount = 0;

  private constructor(
    /** Authenticated as the administrator. */
    readonly api: ApiClient,
    private readonly anonymousApi: ApiClient,
    readonly admin: LoginRequest,
    readonly details: Org,
    readonly mainSite: Site,
  ) {}

  static async register(
    anonymousApi: ApiClient,
    request: RegisterOrgRequest,
  ): Promise<OrgClient> {
    const session = await anonymousApi.post<AuthSession>(
      '/auth/register-org',
      request,
    );
    const api = anonymousApi.withToken(session.accessToken);
    const details = await api.get<Org>('/org');
    const sites = await api.get<SiteList>('/sites');
    const admin = { email: request.email, password: request.password };
    return new OrgClient(api, anonymousApi, admin, details, sites.items[0]);
  }

  /** The instant of `localTime` (HH:mm) in the organisation's zone, `daysAgo` days before today. */
  getInstant(localTime: string, daysAgo = 0): Date {
    return moment
      .tz(`${this.getDate(daysAgo)}T${localTime}`, this.details.timeZone)
      .toDate();
  }

  getDate(daysAgo = 0): string {
    return moment
      .tz(this.details.timeZone)
      .subtract(daysAgo, 'days')
      .format('YYYY-MM-DD');
  }

  updateSettings(changes: UpdateOrgRequest): Promise<Org> {
    return this.api.patch('/org', changes);
  }

  createSite(name: string): Promise<Site> {
    return this.api.post('/sites', { name });
  }

  /** Codes count up from 1001; the default PIN is 2468. */
  async createEmployee(
    fields: Partial<CreateEmployeeRequest> & { name: string },
  ): Promise<EmployeeWithPin> {
    this.employeeCount += 1;
    const pin = fields.pin ?? '2468';
    const { employee } = await this.api.post<CreatedEmployee>('/employees', {
      code: String(1000 + this.employeeCount),
      siteId: this.mainSite.id,
      ...fields,
      pin,
    });
    return { ...employee, pin };
  }

  /** Joins with a new account and submits its enrollment, which then awaits approval. */
  async enroll(
    login: LoginRequest,
    { name, code, pin, siteId = this.mainSite.id }: EnrollmentFields,
  ): Promise<{ id: string }> {
    const { accessToken } = await this.anonymousApi.post<AuthSession>(
      '/auth/join',
      {
        ...login,
        joinCode: this.details.joinCode,
      },
    );
    return this.anonymousApi
      .withToken(accessToken)
      .post('/enrollments', createPhotoForm({ name, code, pin, siteId }));
  }

  /** Gives `employee` an approved account for employee mode. */
  async createEmployeeAccount(
    employee: EmployeeWithPin,
    login: LoginRequest,
  ): Promise<void> {
    const { id } = await this.enroll(login, employee);
    await this.api.post(`/enrollments/${id}/approve`);
  }

  createPairingCode(
    name = 'Front desk',
    siteId = this.mainSite.id,
  ): Promise<PairingCode> {
    return this.api.post('/devices/pairing-codes', { name, siteId });
  }

  async pairStation(
    name?: string,
    siteId?: string,
    model = 'Pixel 8',
  ): Promise<StationClient> {
    const { code } = await this.createPairingCode(name, siteId);
    const { deviceToken, device, pinKey } =
      await this.anonymousApi.post<Pairing>('/devices/pair', {
        code,
        deviceUid: randomUUID(),
        model,
      });
    if (!pinKey) {
      throw new Error(`pairing of device ${device.id} awaits confirmation`);
    }
    return new StationClient(
      this.anonymousApi.withToken(deviceToken),
      device,
      pinKey,
    );
  }

  /** Adds a mark as a correction. */
  async addMark(
    employee: { id: string },
    type: MarkType,
    at: Date,
    reason = 'Forgot to clock',
  ): Promise<Mark> {
    const { mark } = await this.api.post<CorrectionResult>('/corrections', {
      action: 'add',
      employeeId: employee.id,
      type,
      at,
      reason,
    });
    return mark;
  }

  /** By default 09:00 to 17:00 on every day, with 5 grace minutes. */
  createShift(
    fields: Partial<ShiftRequest> & { name: string },
  ): Promise<Shift> {
    return this.api.post('/shifts', {
      startTime: '09:00',
      endTime: '17:00',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      graceMinutes: 5,
      ...fields,
    });
  }

  async assignShift(
    shift: Shift,
    employees: { id: string }[],
    from = this.getDate(),
  ): Promise<void> {
    await this.api.post('/shift-assignments', {
      shiftId: shift.id,
      employeeIds: employees.map(({ id }) => id),
      from,
    });
  }

  async listMarks(employee: { id: string }): Promise<Mark[]> {
    const page = await this.api.get<MarkPage>(
      `/marks?employeeId=${employee.id}&limit=1000`,
    );
    return page.items;
  }
}
