import type { OpenWebSocket, WebSocketConnection } from '@/app/services/webSocket';

import { getBackoffDelayMs } from './backoff';

interface RevisionSocketOptions {
  url: string;
  openWebSocket: OpenWebSocket;
  fetchTicket: () => Promise<string>;
  /** Receives the account's revision after connecting, and after each change on the server. */
  onRevision: (revision: number) => void;
}

/** The WebSocket on which the server announces changes. It reconnects until `disconnect`. */
export class RevisionSocket {
  private connection: WebSocketConnection | undefined;
  private failureCount = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RevisionSocketOptions) {}

  /** Opens a connection now, in place of the current one. */
  readonly connect = (): void => {
    this.disconnect();
    const connection = this.options.openWebSocket(this.options.url, {
      onOpen: () => void this.sendTicket(connection),
      onMessage: (text) => {
        if (connection !== this.connection) return;
        this.failureCount = 0;
        this.options.onRevision(Number(text));
      },
      onClose: () => this.scheduleRetry(connection),
    });
    this.connection = connection;
  };

  disconnect(): void {
    clearTimeout(this.retryTimeout);
    const { connection } = this;
    this.connection = undefined;
    connection?.close();
  }

  private async sendTicket(connection: WebSocketConnection): Promise<void> {
    if (connection !== this.connection) return;
    try {
      const ticket = await this.options.fetchTicket();
      if (connection === this.connection) connection.send(ticket);
    } catch {
      this.scheduleRetry(connection);
    }
  }

  private scheduleRetry(failedConnection: WebSocketConnection): void {
    if (failedConnection !== this.connection) return;
    this.disconnect();
    this.failureCount += 1;
    this.retryTimeout = setTimeout(this.connect, getBackoffDelayMs(this.failureCount));
  }
}
