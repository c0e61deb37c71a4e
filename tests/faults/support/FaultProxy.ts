import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocket, WebSocketServer } from 'ws';

import type { Random } from './Random';

// An Engine.IO message (4) that holds a Socket.IO acknowledgement (3), followed by its id.
const ACK_PREFIX = /^43\d+/;

export type NetworkFault =
  /** Closes the socket instead of forwarding a frame, in either direction. */
  | 'socketReset'
  /** Drops an acknowledgement and keeps the socket open. */
  | 'droppedAck'
  /** Drops whatever the server sends in answer to an event, and closes the socket at the acknowledgement. */
  | 'resetAfterCommit'
  /** Closes the connection after the first chunk of a request's body. */
  | 'truncatedRequest'
  /** Closes the connection after the server has handled a request. */
  | 'droppedResponse';

/** The network between one device and the server. */
export class FaultProxy {
  probabilities: Partial<Record<NetworkFault, number>> = {};
  readonly injectedFaults: NetworkFault[] = [];
  /** The HTTP status or the acknowledgement's code of each error that the server answered with. */
  readonly serverErrors: (number | string)[] = [];
  private isOnline = true;
  private readonly server = createServer((request, response) => this.forwardRequest(request, response));
  private readonly webSocketServer = new WebSocketServer({ server: this.server });

  constructor(
    private readonly socketPath: string,
    private readonly random: Random,
  ) {
    this.server.on('connection', (connection) => this.isOnline || connection.destroy());
    this.webSocketServer.on('connection', (socket, request) => this.forwardSocket(socket, request));
  }

  /** Returns the proxy's URL. */
  async startListening() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  stopListening() {
    this.setOnline(false);
    this.server.close();
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (isOnline) return;
    this.server.closeAllConnections();
    this.webSocketServer.clients.forEach((socket) => socket.terminate());
  }

  private drawFault(fault: NetworkFault) {
    const isInjected = this.random.drawBoolean(this.probabilities[fault] ?? 0);
    if (isInjected) this.injectedFaults.push(fault);
    return isInjected;
  }

  private forwardRequest(request: IncomingMessage, response: ServerResponse) {
    const { method, url: path, headers } = request;
    const upstream = sendRequest({ socketPath: this.socketPath, method, path, headers, agent: false });
    const resetConnection = () => void response.destroy();
    response.on('close', () => upstream.destroy());
    upstream.on('error', resetConnection).on('response', (upstreamResponse) => {
      const status = upstreamResponse.statusCode!;
      if (status >= 400) this.serverErrors.push(status);
      if (this.drawFault('droppedResponse')) return resetConnection();
      upstreamResponse.on('error', resetConnection).pipe(response.writeHead(status, upstreamResponse.headers));
    });
    request.pipe(upstream);
    request.once('data', () => {
      if (!this.drawFault('truncatedRequest')) return;
      request.unpipe(upstream);
      upstream.write('', resetConnection);
    });
  }

  private forwardSocket(socket: WebSocket, request: IncomingMessage) {
    const upstream = new WebSocket(`ws+unix:${this.socketPath}:${request.url}`);
    const resetSockets = () => [socket, upstream].forEach((side) => side.terminate());
    for (const side of [socket, upstream]) side.on('close', resetSockets).on('error', resetSockets);
    let isDroppingFrames = false;

    socket.on('message', (data) => {
      const frame = String(data);
      if (this.drawFault('socketReset')) return resetSockets();
      isDroppingFrames ||= frame.includes('"message:send"') && this.drawFault('resetAfterCommit');
      upstream.send(frame);
    });
    upstream.on('message', (data) => {
      const frame = String(data);
      const [ack] = ACK_PREFIX.test(frame) ? JSON.parse(frame.replace(ACK_PREFIX, '')) : [];
      if (ack?.error) this.serverErrors.push(ack.error.code);
      if ((ack && isDroppingFrames) || this.drawFault('socketReset')) return resetSockets();
      if (isDroppingFrames || (ack && this.drawFault('droppedAck'))) return;
      socket.send(frame);
    });
  }
}
