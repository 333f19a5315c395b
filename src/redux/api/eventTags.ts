import type { RealtimeEventName } from '../../services/realtime/events';
import {
  allCacheTags,
  markChangeTags,
  shiftChangeTags,
  type CacheTag,
} from '.';

/**
 * The cached queries that each WebSocket event makes stale. Mark events are too
 * frequent to refetch on: a screen that needs them calls `useRealtimeEvent`.
 */
export const eventTags: Partial<Record<RealtimeEventName, CacheTag[]>> = {
  // Any event may have been missed while the socket was down.
  ready: allCacheTags,
  'org:updated': allCacheTags,
  'lock:changed': ['payPeriods'],
  'shift:changed': shiftChangeTags,
  'alert:changed': ['alerts'],
  'employee:changed': ['employees'],
  'enrollment:changed': ['enrollments', 'auth'],
  'mark-request:changed': ['markRequests'],
  'review:changed': markChangeTags,
};
