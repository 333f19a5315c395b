import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** HMAC-SHA256(pinKey, employeeId + ":" + pin). Keys, proofs and hashes are hex. */
export function computePinProof(
  pinKey: string,
  employeeId: string,
  pin: string,
): string {
  const message = utf8ToBytes(`${employeeId}:${pin}`);
  return bytesToHex(hmac(sha256, hexToBytes(pinKey), message));
}

export function computePinHash(pinProof: string): string {
  return bytesToHex(sha256(hexToBytes(pinProof)));
}
