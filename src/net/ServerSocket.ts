import { io, type Socket } from 'socket.io-client';

import { AppError } from '@/domain/errors';
import type { ClientEventAcks, ClientEvents, ErrorResponse, ServerEvents } from '@/generated';

import { probeServer, useConnectivityStore } from './connectivity';
import { REQUEST_TIMEOUT_MS } from './http';

const REFUSED_RETRY_DELAY_MS = 3000;

export type SocketEvents = ServerEvents & { connect: void };

/** The session's Socket.IO connection, typed by the server's event catalog. */
export class ServerSocket {
  private readonly socket: Socket;

  constructor(apiUrl: string, token: string) {
    this.socket = io(apiUrl, { auth: { token }, transports: ['websocket'], autoConnect: false, forceNew: true });
  }

  get isConnected(): boolean {
    return this.socket.connected;
  }

  /** Stays connected whenever the server answers. Returns the function that disconnects permanently. */
  keepConnected(onSessionInvalid: () => void): () => void {
    const { socket } = this;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // socket.io reconnects with backoff after a transport failure, but not after the server closes or refuses.
    const handleDisconnect = (reason: Socket.DisconnectReason) => {
      if (reason === 'io server disconnect') socket.connect();
      else if (socket.active) probeServer();
    };
    const handleConnectError = (error: Error) => {
      if (error.message === 'session_invalid') onSessionInvalid();
      else if (socket.active) probeServer();
      else retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
    };
    const unsubscribe = useConnectivityStore.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) socket.connect();
      if (!isOnline && previous.isOnline) socket.disconnect();
    });
    socket.on('disconnect', handleDisconnect).on('connect_error', handleConnectError).connect();

    return () => {
      unsubscribe();
      clearTimeout(retryTimer);
      socket.off('disconnect', handleDisconnect).off('connect_error', handleConnectError).disconnect();
    };
  }

  /** Returns the function that unsubscribes. */
  subscribe<Name extends keyof SocketEvents>(name: Name, handler: (payload: SocketEvents[Name]) => void): () => void {
    this.socket.on<string>(name, handler);
    return () => void this.socket.off<string>(name, handler);
  }

  /** Resolves with the acknowledgement. Nothing is buffered: without a connection it rejects at once. */
  async sendEvent<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<ClientEventAcks[Name]> {
    const connectionError = new AppError({ code: 'no_connection', message: `event ${name} was not acknowledged` });
    if (!this.isConnected) throw connectionError;
    const acknowledgement = (await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck<string>(name, payload)
      .catch(() => Promise.reject(connectionError))) as ClientEventAcks[Name] & { error?: ErrorResponse };
    if (acknowledgement.error) throw new AppError(acknowledgement.error);
    return acknowledgement;
  }
}
