export { ApiError, isApiError } from './api-error';
export type { ApiErrorDetails, ApiErrorKind } from './api-error';
export { HttpClient } from './http-client';
export type { AccessTokenSource, Credential, HttpRequest } from './http-client';
export { createTransport, requestTimeoutMs } from './transport';
export type {
  HttpResponse,
  MultipartForm,
  RequestOptions,
  Transport,
} from './transport';
export { fetchAllPages } from './pagination';
export type { Page } from './pagination';
export { requireNoContent } from './no-content';
