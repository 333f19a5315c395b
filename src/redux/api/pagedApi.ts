import {
  api,
  type Correction,
  type ListMarksApiArg,
  type ListReportRowsApiArg,
  type Mark,
  type PayPeriodRow,
  type PeriodLock,
  type ReportRow,
  type ReviewItem,
} from '.';
import type { HttpRequest, Page } from '../../services/http';

type Cursor = string | null;
type Filter<Arguments> = Omit<Arguments, 'cursor' | 'limit'>;

export type ReportFilter = Filter<ListReportRowsApiArg>;

const pageSize = 60;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
};

function createPageRequest(
  url: string,
  cursor: Cursor,
  filter?: object,
): HttpRequest {
  return { url, params: { ...filter, cursor, limit: pageSize } };
}

// The lists that load a page at a time as they scroll. The generator has no infinite queries.
export const {
  useListReportPagesInfiniteQuery,
  useListReviewPagesInfiniteQuery,
  useListCorrectionPagesInfiniteQuery,
  useListMarkPagesInfiniteQuery,
  useListPayPeriodPagesInfiniteQuery,
  useListLockPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    listReportPages: build.infiniteQuery<Page<ReportRow>, ReportFilter, Cursor>(
      {
        infiniteQueryOptions,
        query: ({ queryArg, pageParam }) =>
          createPageRequest('/reports', pageParam, queryArg),
        providesTags: ['reports'],
      },
    ),
    listPayPeriodPages: build.infiniteQuery<
      Page<PayPeriodRow>,
      ReportFilter,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        createPageRequest('/pay-periods', pageParam, queryArg),
      providesTags: ['payPeriods'],
    }),
    listLockPages: build.infiniteQuery<Page<PeriodLock>, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => createPageRequest('/period-locks', pageParam),
      providesTags: ['payPeriods'],
    }),
    listReviewPages: build.infiniteQuery<Page<ReviewItem>, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => createPageRequest('/review', pageParam),
      providesTags: ['review'],
    }),
    listCorrectionPages: build.infiniteQuery<Page<Correction>, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => createPageRequest('/corrections', pageParam),
      providesTags: ['corrections'],
    }),
    listMarkPages: build.infiniteQuery<
      Page<Mark>,
      Filter<ListMarksApiArg>,
      Cursor
    >({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) =>
        createPageRequest('/marks', pageParam, queryArg),
      providesTags: ['marks'],
    }),
  }),
});
