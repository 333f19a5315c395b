import { useEffect, useMemo, useRef, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useObservableValue } from '../../hooks/useObservableValue';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { api } from '../../redux/api';
import { markUploaded } from '../../redux/slices/ownAttendanceSlice';
import { MarkQueue } from '../../services/marks/mark-queue';
import {
  getUserOwnerKey,
  type QueuedMark,
} from '../../services/marks/queue-store';

const maxListedMarkCount = 1000;

/** Runs the signed-in user's mark queue, and lists the marks in it. */
export function useOwnQueue(): { queue: MarkQueue; unsentMarks: QueuedMark[] } {
  const { http, platform, queueStore } = useServices();
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const signal = useRef<AbortSignal>(undefined);
  const [unsentMarks, setUnsentMarks] = useState<QueuedMark[]>([]);

  const queue = useMemo(
    () =>
      new MarkQueue({
        ownerKey: getUserOwnerKey(userId),
        store: queueStore,
        platform,
        sendRequest: request =>
          http.request({ ...request, signal: signal.current }),
        onMarkStored: mark => {
          dispatch(markUploaded(mark));
          dispatch(api.util.invalidateTags(['marks']));
        },
      }),
    [userId, queueStore, platform, http, dispatch],
  );
  const status = useObservableValue(queue.status);

  useEffect(() => {
    const controller = new AbortController();
    signal.current = controller.signal;
    queue.start();
    return () => {
      queue.stop();
      // An upload that outlived the session could be repeated with the next user's token.
      controller.abort();
    };
  }, [queue]);
  useOnForeground(queue.flush);
  useRealtimeEvent('ready', queue.flush);

  useEffect(() => {
    queue
      .listLatestMarks(maxListedMarkCount)
      .then(setUnsentMarks, platform.crashReporter.captureError);
  }, [queue, status, platform]);

  return { queue, unsentMarks };
}
