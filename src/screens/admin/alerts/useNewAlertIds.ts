import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useReadAlertsMutation, type Alert } from '../../../redux/api';

/**
 * Tells the server that the listed alerts are read. Returns the ids of those
 * that were unread, so that they stay marked until the screen closes.
 */
export function useNewAlertIds(alerts: Alert[] | undefined): Set<string> {
  const isFocused = useIsFocused();
  const [readAlerts] = useReadAlertsMutation();
  const [newIds, setNewIds] = useState(new Set<string>());

  const unreadIds = (alerts ?? [])
    .filter(({ isUnread }) => isUnread)
    .map(({ id }) => id);
  if (unreadIds.some(id => !newIds.has(id))) {
    setNewIds(new Set([...newIds, ...unreadIds]));
  }

  const newestUnreadId = unreadIds.at(0);
  useEffect(() => {
    if (isFocused && newestUnreadId) {
      readAlerts({ id: newestUnreadId });
    }
  }, [isFocused, newestUnreadId, readAlerts]);

  return newIds;
}
