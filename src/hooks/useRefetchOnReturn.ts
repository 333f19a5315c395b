import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { api, type CacheTag } from '../redux/api';
import { useOnForeground } from './useOnForeground';
import { useAppDispatch } from './useStore';

/**
 * Refetches the queries of `tag` when the user returns to the screen. A tab stays
 * mounted, and mark events do not invalidate the cache.
 */
export function useRefetchOnReturn(tag: CacheTag): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const hasLeftRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasLeftRef.current) {
        dispatch(api.util.invalidateTags([tag]));
      }
      return () => {
        hasLeftRef.current = true;
      };
    }, [dispatch, tag]),
  );
  useOnForeground(() => {
    if (isFocused) {
      dispatch(api.util.invalidateTags([tag]));
    }
  });
}
