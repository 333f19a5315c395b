import type { RealtimeEventName } from '../../services/realtime/events';
import { allCacheTags, type CacheTag } from '.';

/** The cached queries that each WebSocket event makes stale. */
export const eventTags: Partial<Record<RealtimeEventName, CacheTag[]>> = {
  // Any event may have been missed while the socket was down.
  ready: allCacheTags,
  'org:updated': allCacheTags,
};
