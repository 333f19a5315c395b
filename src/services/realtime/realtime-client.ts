import type { RealtimeMessage } from './events';

export const heartbeatIntervalMs = 25_000;
/** Limit for the `ready` event after connecting, and for a `pong` after a `ping`. */
export const responseTimeoutMs = 10_000;
const initialReconnectDelayMs = 1_000;
export const maxReconnectDelayMs = 30_000;

/**
 * `reconnecting` follows a failed attempt. A dropped socket is `connecting` at
 * first, because the next attempt usually succeeds.
 */
export type RealtimeStatus = 'closed' | 'connecting' | 'ready' | 'reconnecting';
export type RealtimeListener = (message: RealtimeMessage) => void;
type TokenProvider = () => Promise<string | undefined>;

/**
 * The app's one WebSocket. The credential decides the room, so administrators,
 * employees and stations all use it. Events sent while it is down are lost:
 * listeners refetch on `ready`, which follows every successful connection.
 */
export class RealtimeClient {
  private readonly messageListeners = new Set<RealtimeListener>();
  private readonly statusListeners = new Set<() => void>();
  private status: RealtimeStatus = 'closed';
  private getToken?: TokenProvider;
  private socket?: WebSocket;
  private failedAttemptCount = 0;
  /** The next reconnection, ping or response timeout; only one is pending at a time. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly createSocket: () => WebSocket) {}

  /** Connects, and reconnects until `disconnect`. `getToken` runs for every attempt. */
  connect(getToken: TokenProvider): void {
    this.getToken = getToken;
    this.failedAttemptCount = 0;
    this.setStatus('connecting');
    this.openSocket(getToken);
  }

  disconnect(): void {
    this.getToken = undefined;
    this.closeSocket();
    this.setStatus('closed');
  }

  /** Skips the backoff delay, or pings a socket that may have died unnoticed. */
  checkConnection(): void {
    if (this.status === 'ready') {
      this.sendPing();
    } else if (this.getToken && !this.socket) {
      this.openSocket(this.getToken);
    }
  }

  subscribe(listener: RealtimeListener): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  subscribeToStatus = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  getStatus = (): RealtimeStatus => this.status;

  private openSocket(getToken: TokenProvider): void {
    this.closeSocket();
    const socket = this.createSocket();
    this.socket = socket;
    socket.onopen = () => this.authenticateSocket(socket, getToken);
    socket.onmessage = ({ data }) => {
      const message: RealtimeMessage = JSON.parse(data);
      if (message.event === 'token:expired') {
        void this.authenticateSocket(socket, getToken);
      } else {
        this.receiveMessage(message);
      }
    };
    socket.onclose = () => this.scheduleReconnect();
    this.setTimer(() => this.scheduleReconnect(), responseTimeoutMs);
  }

  private async authenticateSocket(
    socket: WebSocket,
    getToken: TokenProvider,
  ): Promise<void> {
    const token = await getToken().catch(() => undefined);
    if (socket !== this.socket) {
      return;
    }
    if (token) {
      socket.send(JSON.stringify({ token }));
    } else {
      this.scheduleReconnect();
    }
  }

  private receiveMessage(message: RealtimeMessage): void {
    this.setTimer(() => this.sendPing(), heartbeatIntervalMs);
    if (message.event === 'ready') {
      this.failedAttemptCount = 0;
      this.setStatus('ready');
    }
    this.messageListeners.forEach(listener => listener(message));
  }

  // React Native does not expose WebSocket control frames, so the ping is a message.
  private sendPing(): void {
    this.socket?.send(JSON.stringify({ event: 'ping' }));
    this.setTimer(() => this.scheduleReconnect(), responseTimeoutMs);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.setStatus(this.status === 'ready' ? 'connecting' : 'reconnecting');
    const delayMs = Math.min(
      initialReconnectDelayMs * 2 ** this.failedAttemptCount,
      maxReconnectDelayMs,
    );
    this.failedAttemptCount += 1;
    // Jitter spreads the reconnections of all phones after a server restart.
    const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
    this.setTimer(() => this.checkConnection(), jitteredDelayMs);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setStatus(status: RealtimeStatus): void {
    this.status = status;
    this.statusListeners.forEach(listener => listener());
  }
}
