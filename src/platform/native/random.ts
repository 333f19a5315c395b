import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '../types';

export const random: RandomSource = {
  createUuid: randomUUID,
  // getRandomBytes can fall back to Math.random in development builds.
  getBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
};
