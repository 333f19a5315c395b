import { createApiError } from './mockApi';

/**
 * The part of `POST /marks` that the queue relies on: a replayed id returns the
 * stored mark. `refuseMark(fields)` may return an ApiError to answer with.
 */
export function createMarkServer(refuseMark = _fields => undefined) {
  const marks = new Map();
  return {
    listMarks: () => [...marks.values()],
    receiveMark({ form: { fields } }) {
      if (!marks.has(fields.id)) {
        const refusal = refuseMark(fields);
        if (refusal) {
          throw refusal;
        }
        marks.set(fields.id, {
          ...fields,
          voided: false,
          workDate: fields.at.slice(0, 10),
          shiftStartedAt: fields.at,
        });
      }
      return marks.get(fields.id);
    },
  };
}

export const invalidMarkError = createApiError(422, 'validation_failed');

/** A mark of an employee who has no other, so that it is never a duplicate. */
export function createNewMark(index: number, overrides = {}) {
  return {
    id: `mark-${index}`,
    employeeId: `employee-${index}`,
    employeeName: `Employee ${index}`,
    type: 'in',
    typeOverridden: false,
    at: new Date().toISOString(),
    faceCount: 1,
    pinProof: 'proof',
    deviceId: 'device-1',
    ...overrides,
  };
}
