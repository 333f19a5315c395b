import type { FileStorage } from '../../platform/types';
import type { Mark } from '../../redux/api';
import { ApiError, type HttpRequest } from '../http';
import type { QueuedMark } from './queue-store';

/** Sends a request with the credential of the queue's owner. */
export type SendRequest = <Data>(request: HttpRequest) => Promise<Data>;

/**
 * - `stored`: the server holds the mark.
 * - `refused`: the server rejected this mark; the next one may succeed.
 * - `denied`: the server rejected the sender, so no mark can succeed for now.
 * - `failed`: there is no verdict, and the server may or may not hold the mark.
 */
export type UploadResult =
  | { kind: 'stored'; mark: Mark }
  | { kind: 'refused' | 'denied' | 'failed'; code: string };

const senderErrorCodes = ['forbidden', 'station_disabled', 'rate_limited'];
const refusalStatuses = [403, 404, 409, 413, 422];

function classifyError({ code, status = 0 }: ApiError): UploadResult {
  if (senderErrorCodes.includes(code)) {
    return { kind: 'denied', code };
  }
  // A 400 is not a refusal: a body that was cut off in transit causes one.
  const isRefusal =
    refusalStatuses.includes(status) && code !== 'unexpected_response';
  return { kind: isRefusal ? 'refused' : 'failed', code };
}

export async function uploadMark(
  mark: QueuedMark,
  isOffline: boolean,
  sendRequest: SendRequest,
  files: FileStorage,
): Promise<UploadResult> {
  const photoUri = files.getDocumentUri(mark.photoPath);
  // React Native reports a missing file as a network error, which would be retried forever.
  if (!(await files.hasFile(photoUri))) {
    return { kind: 'refused', code: 'photo_missing' };
  }
  try {
    const answer = await sendRequest<Mark | null>({
      url: '/marks',
      method: 'POST',
      form: {
        fields: {
          id: mark.id,
          employeeId: mark.employeeId,
          type: mark.type,
          typeOverridden: mark.typeOverridden,
          at: mark.at,
          sentAt: new Date().toISOString(),
          faceCount: mark.faceCount,
          offline: isOffline,
          pinProof: mark.pinProof ?? undefined,
          deviceId: mark.deviceId ?? undefined,
        },
        files: {
          photo: { uri: photoUri, name: 'photo.jpg', type: 'image/jpeg' },
        },
      },
    });
    // A captive portal answers 200 too; only the mark's id proves that it is stored.
    return answer?.id === mark.id
      ? { kind: 'stored', mark: answer }
      : { kind: 'failed', code: 'unexpected_response' };
  } catch (error) {
    if (error instanceof ApiError) {
      return classifyError(error);
    }
    throw error;
  }
}
