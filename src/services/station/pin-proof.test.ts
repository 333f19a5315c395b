import { cases } from '../../../testdata/pin-cases.json';
import { computePinHash, computePinProof } from './pin-proof';

describe.each(cases)(
  '$name',
  ({ pinKey, employeeId, pin, pinProof, pinHash }) => {
    it("computes the server's proof", () => {
      expect(computePinProof(pinKey, employeeId, pin)).toBe(pinProof);
    });

    it("computes the server's hash", () => {
      expect(computePinHash(pinProof)).toBe(pinHash);
    });
  },
);
