import type { UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../../services';
import { generatedApi, type DeviceList } from './endpoints.gen';

interface CacheEntry {
  extra: unknown;
  cacheEntryRemoved: Promise<void>;
  dispatch(action: UnknownAction): unknown;
  getCacheEntry(): { isLoading: boolean; data?: DeviceList };
  updateCachedData(update: (list: DeviceList) => void): unknown;
}

/**
 * Applies `device:status` events to the cached list. Every heartbeat sends one,
 * so refetching the list each time would cost the square of the station count.
 */
export async function followDeviceEvents(
  _arguments: unknown,
  entry: CacheEntry,
): Promise<void> {
  const unsubscribe = (entry.extra as Services).realtime.subscribe(message => {
    if (message.event !== 'device:status') {
      return;
    }
    const { isLoading, data } = entry.getCacheEntry();
    if (isLoading) {
      // The answer in flight may predate the event and would overwrite it.
      entry.dispatch(generatedApi.util.invalidateTags(['devices']));
    }
    if (data) {
      entry.updateCachedData(({ items }) => {
        const index = items.findIndex(({ id }) => id === message.data.id);
        items[index < 0 ? items.length : index] = message.data;
      });
    }
  });
  await entry.cacheEntryRemoved;
  unsubscribe();
}
