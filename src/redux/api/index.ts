import { addTagTypes, generatedApi } from './endpoints.gen';
import { followDeviceEvents } from './followDeviceEvents';

export * from './endpoints.gen';

export type CacheTag = (typeof addTagTypes)[number];
export const allCacheTags: CacheTag[] = [...addTagTypes];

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

/**
 * A generated query provides its OpenAPI tag, and a mutation invalidates its
 * own. A query that also shows another tag's data lists both here.
 */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['auth', 'org'] },
    // The time zone and the overnight switch change work dates and hours.
    updateOrg: { invalidatesTags: allCacheTags },
    createCorrection: { invalidatesTags: markChangeTags },
    decideReviewItems: { invalidatesTags: markChangeTags },
    approveEnrollment: { invalidatesTags: ['enrollments', 'employees'] },
    rejectEnrollment: { invalidatesTags: ['enrollments', 'employees'] },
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
    listEmployees: { extraOptions: { allPages: true } },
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
