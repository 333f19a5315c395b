import type { WebhookEvent } from '../../../redux/api';

/** The key of each event's label under `events`, in display order. */
export const eventKeys = {
  'mark.created': 'markCreated',
  'mark.voided': 'markVoided',
  'mark.updated': 'markUpdated',
  'employee.created': 'employeeCreated',
  'employee.updated': 'employeeUpdated',
  'station.status_changed': 'stationStatusChanged',
  'station.offline': 'stationOffline',
  'station.online': 'stationOnline',
} as const satisfies Record<WebhookEvent, string>;

export const webhookEvents = Object.keys(eventKeys) as WebhookEvent[];

export function isWebhookEvent(name: string): name is WebhookEvent {
  return name in eventKeys;
}
