import { createHmac, randomUUID } from 'node:crypto';
import type { Device, Mark, MarkType } from '../../src/redux/api/endpoints.gen';
import type { ApiClient } from './ApiClient';
import { createPhotoForm } from './formData';

interface MarkOptions {
  /** With `at`, the mark is uploaded as one that was queued offline. */
  at?: Date;
  type?: MarkType;
  /** How far the station's clock is ahead of the real time. */
  clockSkewMs?: number;
}

/** A paired station without a phone. */
export class StationClient {
  constructor(
    readonly api: ApiClient,
    readonly device: Device,
    private readonly pinKey: string,
  ) {}

  recordMark(
    employee: { id: string; pin: string },
    { at, type = 'in', clockSkewMs = 0 }: MarkOptions = {},
  ): Promise<Mark> {
    const sentAt = new Date(Date.now() + clockSkewMs);
    const pinProof = createHmac('sha256', Buffer.from(this.pinKey, 'hex'))
      .update(`${employee.id}:${employee.pin}`)
      .digest('hex');
    const form = createPhotoForm({
      id: randomUUID(),
      employeeId: employee.id,
      type,
      at: (at ?? sentAt).toISOString(),
      sentAt: sentAt.toISOString(),
      faceCount: 1,
      offline: at !== undefined,
      pinProof,
    });
    return this.api.post('/marks', form);
  }
}
