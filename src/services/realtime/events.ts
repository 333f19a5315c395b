import type { Device, EmployeeEvent, MarkEvent } from '../../redux/api';

/** The `data` of each WebSocket event, by event name. */
export interface RealtimeEvents {
  ready: undefined;
  pong: undefined;
  'token:expired': undefined;
  'org:updated': unknown;
  'alert:changed': unknown;
  'employee:changed': EmployeeEvent;
  'enrollment:changed': unknown;
  'mark-request:changed': unknown;
  'review:changed': unknown;
  'shift:changed': unknown;
  'lock:changed': unknown;
  'device:status': Device;
  'mark:created': MarkEvent;
  'mark:voided': MarkEvent;
}

export type RealtimeEventName = keyof RealtimeEvents;

export type RealtimeMessage = {
  [Name in RealtimeEventName]: { event: Name; data: RealtimeEvents[Name] };
}[RealtimeEventName];
