import type { Violation } from '../../redux/api';

/**
 * Why a request failed:
 * - `timeout`: the server did not answer in time, and may have applied the request.
 * - `no_connection`: the server was not reached, or something else answered for it.
 * - `refused`: the server answered with an error status.
 */
export type ApiErrorKind = 'timeout' | 'no_connection' | 'refused';

/** An ApiError as plain data, which is the form that the Redux store holds. */
export interface ApiErrorDetails {
  kind: ApiErrorKind;
  /** The API's error code, or the kind when there is no answer. */
  code: string;
  message: string;
  status?: number;
  /** Messages by request field name. */
  fields?: Record<string, string>;
  /** The broken rules by request field name. */
  violations?: Record<string, Violation>;
}

export class ApiError extends Error implements ApiErrorDetails {
  readonly kind: ApiErrorKind;
  readonly code: string;
  readonly status?: number;
  readonly fields?: Record<string, string>;
  readonly violations?: Record<string, Violation>;

  constructor(details: ApiErrorDetails) {
    super(details.message);
    this.name = 'ApiError';
    this.kind = details.kind;
    this.code = details.code;
    this.status = details.status;
    this.fields = details.fields;
    this.violations = details.violations;
  }

  toDetails(): ApiErrorDetails {
    const { kind, code, message, status, fields, violations } = this;
    return { kind, code, message, status, fields, violations };
  }
}

/** Matches an ApiError and the plain form that RTK Query rejects with. */
export function isApiError(error: unknown): error is ApiErrorDetails {
  return (
    typeof error === 'object' &&
    error !== null &&
    'kind' in error &&
    'code' in error
  );
}
