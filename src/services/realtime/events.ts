/** The `data` of each WebSocket event, by event name. */
export interface RealtimeEvents {
  ready: undefined;
  pong: undefined;
  'org:updated': unknown;
}

export type RealtimeEventName = keyof RealtimeEvents;

export type RealtimeMessage = {
  [Name in RealtimeEventName]: { event: Name; data: RealtimeEvents[Name] };
}[RealtimeEventName];
