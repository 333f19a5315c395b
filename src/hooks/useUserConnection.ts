import { useEffect } from 'react';
import { api, useGetMeQuery } from '../redux/api';
import { eventTags } from '../redux/api/eventTags';
import { refreshEmployee } from '../redux/api/refreshEmployee';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Keeps the signed-in user's account, socket and cached queries current. */
export function useUserConnection(): void {
  const { http, platform, realtime, session } = useServices();
  const dispatch = useAppDispatch();
  useGetMeQuery(undefined, { selectFromResult: () => ({}) });

  useEffect(() => {
    const unsubscribeFromEvents = realtime.subscribe(({ event, data }) => {
      if (event === 'employee:changed') {
        void dispatch(refreshEmployee(data));
      }
      const tags = eventTags[event];
      if (tags) {
        dispatch(api.util.invalidateTags(tags));
      }
    });
    realtime.connect(async () => {
      // The socket cannot renew an expired access token; an HTTP request does.
      await http.request({ url: '/me' });
      return session.getAccessToken();
    });
    const unsubscribeFromNetwork = platform.network.subscribe(() =>
      realtime.checkConnection(),
    );
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromEvents();
      realtime.disconnect();
    };
  }, [dispatch, http, platform, realtime, session]);

  useOnForeground(() => realtime.checkConnection());
}
