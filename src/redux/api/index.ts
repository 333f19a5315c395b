import type { UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../services';
import { addTagTypes, generatedApi } from './endpoints.gen';
import { createUpdateOrgRequest } from './createUpdateOrgRequest';
import { followDeviceEvents } from './followDeviceEvents';

export * from './endpoints.gen';

/** The lists of all employees. They are too large to refetch for one change: see `refreshEmployee`. */
const directoryTag = 'employeeDirectory';
const taggedApi = generatedApi.enhanceEndpoints({
  addTagTypes: [directoryTag],
});

export type CacheTag = (typeof addTagTypes)[number] | typeof directoryTag;
export const allCacheTags: CacheTag[] = [...addTagTypes, directoryTag];

/** The queries that a correction or a review decision makes stale. */
export const markChangeTags: CacheTag[] = [
  'corrections',
  'marks',
  'payPeriods',
  'reports',
  'review',
];

/** The queries that a change to a shift or an assignment makes stale. */
export const shiftChangeTags: CacheTag[] = ['live', 'reports', 'shifts'];

interface MutationLifecycle {
  extra: unknown;
  queryFulfilled: Promise<unknown>;
  dispatch(action: UnknownAction): unknown;
}

/** Without the socket, no `employee:changed` event follows this phone's own change. */
async function refetchDirectoryWithoutSocket(
  _arguments: unknown,
  { extra, queryFulfilled, dispatch }: MutationLifecycle,
): Promise<void> {
  await Promise.allSettled([queryFulfilled]);
  if ((extra as Services).realtime.getStatus() !== 'ready') {
    dispatch(taggedApi.util.invalidateTags([directoryTag]));
  }
}

/**
 * A generated query provides its OpenAPI tag, and a mutation invalidates its
 * own. A query that also shows another tag's data lists both here.
 */
export const api = taggedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['auth', 'org'] },
    // The time zone and the overnight switch change work dates and hours.
    updateOrg: { query: createUpdateOrgRequest, invalidatesTags: allCacheTags },
    createCorrection: { invalidatesTags: markChangeTags },
    decideReviewItems: { invalidatesTags: markChangeTags },
    createEmployee: { onQueryStarted: refetchDirectoryWithoutSocket },
    updateEmployee: { onQueryStarted: refetchDirectoryWithoutSocket },
    approveEnrollment: {
      invalidatesTags: ['enrollments', 'employees'],
      onQueryStarted: refetchDirectoryWithoutSocket,
    },
    rejectEnrollment: {
      invalidatesTags: ['enrollments', 'employees'],
      onQueryStarted: refetchDirectoryWithoutSocket,
    },
    approveMarkRequest: {
      invalidatesTags: ['markRequests', ...markChangeTags],
    },
    rejectMarkRequest: { invalidatesTags: ['markRequests', 'review'] },
    assignShift: { invalidatesTags: shiftChangeTags },
    removeShift: { invalidatesTags: shiftChangeTags },
    updateShift: { invalidatesTags: shiftChangeTags },
    getRollCall: { providesTags: ['rollCall', 'employees'] },
    listAdmins: { extraOptions: { allPages: true } },
    listAlerts: { extraOptions: { allPages: true } },
    listApiKeys: { extraOptions: { allPages: true } },
    listCorrections: { extraOptions: { allPages: true } },
    listDevices: {
      extraOptions: { allPages: true },
      onCacheEntryAdded: followDeviceEvents,
    },
    listEmployees: {
      extraOptions: { allPages: true },
      providesTags: [directoryTag],
    },
    listEnrollments: {
      extraOptions: { allPages: true },
      providesTags: ['enrollments', 'employees'],
    },
    listMarks: { extraOptions: { allPages: true } },
    // A mark can change the minutes late.
    listOwnShiftDays: { providesTags: ['shifts', 'marks'] },
    listShiftAssignments: { extraOptions: { allPages: true } },
    // A shift counts its active employees.
    listShifts: { providesTags: ['shifts', 'employees'] },
    listSites: { extraOptions: { allPages: true } },
  },
});
