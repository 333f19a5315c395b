import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Services } from '../../services';
import {
  ApiError,
  fetchAllPages,
  type ApiErrorDetails,
  type HttpRequest,
} from '../../services/http';

interface EndpointOptions {
  /** Follows `nextCursor`, so that the result holds the whole list. */
  allPages?: boolean;
}

const sendRequest: BaseQueryFn<
  HttpRequest,
  unknown,
  ApiErrorDetails,
  EndpointOptions
> = async (request, { extra, signal }, options) => {
  const { http } = extra as Services;
  try {
    const data = options?.allPages
      ? await fetchAllPages(http, { ...request, signal })
      : await http.request({ ...request, signal });
    return { data };
  } catch (error) {
    if (error instanceof ApiError) {
      return { error: error.toDetails() };
    }
    throw error;
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  // A screen shows its cached data at once and then brings it up to date.
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
