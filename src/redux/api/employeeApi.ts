import type { DateRange } from '../../utils/dateRange';
import {
  api,
  type EnrollmentUpload,
  type Mark,
  type MarkRequest,
  type OwnEnrollment,
  type ReportRow,
} from '.';
import type { ApiErrorDetails } from '../../services/http';

/** What the server holds for the signed-in employee in one range. */
export interface OwnAttendance extends DateRange {
  marks: Mark[];
  days: ReportRow[];
  requests: MarkRequest[];
}

export type EnrollmentFields = Omit<EnrollmentUpload, 'photo'> & {
  photoUri: string;
};

export const employeeApi = api.injectEndpoints({
  endpoints: build => ({
    getOwnAttendance: build.query<OwnAttendance, DateRange>({
      async queryFn(range, _api, _options, sendRequest) {
        const results = await Promise.all(
          ['/marks', '/reports', '/mark-requests'].map(url =>
            sendRequest({ url, params: { ...range } }),
          ),
        );
        const error: ApiErrorDetails | undefined = results.find(
          result => result.error,
        )?.error;
        if (error) {
          return { error };
        }
        const [marks, days, requests] = results.map(
          ({ data }) => (data as { items: unknown }).items,
        );
        return { data: { ...range, marks, days, requests } as OwnAttendance };
      },
      extraOptions: { allPages: true },
      providesTags: ['marks', 'markRequests'],
    }),
    submitEnrollment: build.mutation<OwnEnrollment, EnrollmentFields>({
      query: ({ photoUri, ...fields }) => ({
        url: '/enrollments',
        method: 'POST',
        form: {
          fields,
          files: {
            photo: { uri: photoUri, name: 'photo.jpg', type: 'image/jpeg' },
          },
        },
      }),
      // Also after a failure, because an enrollment may be stored although its answer was lost.
      invalidatesTags: ['auth'],
    }),
  }),
});

export const { useGetOwnAttendanceQuery, useSubmitEnrollmentMutation } =
  employeeApi;
