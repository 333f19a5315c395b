import axios, { isAxiosError } from 'axios';
import type { FileStorage, LocalFile } from '../../platform/types';
import { ApiError } from './api-error';

export const requestTimeoutMs = 15_000;

export interface MultipartForm {
  /** Undefined values are left out. */
  fields?: Record<string, string | number | boolean | undefined>;
  files: Record<string, LocalFile>;
}

export interface RequestOptions {
  url: string;
  /** GET by default. */
  method?: string;
  params?: Record<string, unknown>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as multipart/form-data instead of `body`. */
  form?: MultipartForm;
  responseType?: 'json' | 'text' | 'blob';
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Reports the share of the body that has been sent, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
}

export interface HttpResponse<Data> {
  status: number;
  data: Data;
}

/** Sends one request with an optional bearer token. Rejects with an ApiError. */
export type Transport = <Data>(
  options: RequestOptions,
  token?: string,
) => Promise<HttpResponse<Data>>;

export function createTransport(
  serverUrl: string,
  fileStorage: FileStorage,
): Transport {
  const client = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true },
  });

  return async <Data>(options: RequestOptions, token?: string) => {
    const { url, method, params, body, form, signal, onUploadProgress } =
      options;
    const { responseType = 'json', timeoutMs = requestTimeoutMs } = options;
    const { status, data } = await client
      .request<Data>({
        url,
        method,
        params,
        signal,
        timeout: timeoutMs,
        onUploadProgress:
          onUploadProgress &&
          (({ progress = 0 }) => onUploadProgress(progress)),
        // Without a responseType axios parses JSON, including the error of a text request.
        responseType: responseType === 'blob' ? 'blob' : undefined,
        data: form ? await createFormData(form, fileStorage) : body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(form && { 'Content-Type': 'multipart/form-data' }),
        },
      })
      .catch((error: unknown) => {
        throw convertAxiosError(error);
      });

    if (responseType === 'json' && typeof data === 'string' && data !== '') {
      // A captive portal answers every request with its own page.
      throw new ApiError({
        kind: 'no_connection',
        code: 'no_connection',
        message: `${url} answered ${status} with a body that is not JSON`,
      });
    }
    return { status, data };
  };
}

async function createFormData(
  { fields = {}, files }: MultipartForm,
  fileStorage: FileStorage,
): Promise<FormData> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, String(value));
    }
  }
  for (const [name, file] of Object.entries(files)) {
    formData.append(name, (await fileStorage.createFormPart(file)) as Blob);
  }
  return formData;
}

type ErrorBody = Partial<
  Pick<ApiError, 'code' | 'message' | 'fields' | 'violations'>
>;

function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error)) {
    return error;
  }
  if (!error.response) {
    const kind = error.code === 'ETIMEDOUT' ? 'timeout' : 'no_connection';
    return new ApiError({ kind, code: kind, message: error.message });
  }
  const { status, data } = error.response;
  return new ApiError({
    kind: 'refused',
    status,
    // A proxy's error page has no code.
    code: data?.code ?? 'unexpected_response',
    message: data?.message ?? error.message,
    fields: data?.fields,
    violations: data?.violations,
  });
}
