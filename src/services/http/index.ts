export { ApiError, isApiError } from './api-error';
export type { ApiErrorDetails } from './api-error';
export { HttpClient } from './http-client';
export type { AccessTokenSource, HttpRequest } from './http-client';
export { createTransport, requestTimeoutMs } from './transport';
export type { HttpResponse, RequestOptions, Transport } from './transport';
export { fetchAllPages } from './pagination';
export type { Page } from './pagination';
export { requireNoContent } from './no-content';
