import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

/** The part of a socket.io client that ServerSocket uses. */
class FakeSocket extends EventEmitter {
  connected = false;
  active = false;
  /** Answers the app's events. Set its implementation to return an acknowledgement. */
  emitWithAck = jest.fn();

  connect() {
    if (!this.connected) {
      this.connected = true;
      this.emit('connect');
    }
    return this;
  }

  disconnect() {
    this.connected = false;
    return this;
  }

  timeout() {
    return this;
  }

  async receiveEvent(name: string, payload: unknown) {
    await act(async () => void this.emit(name, payload));
  }

  reset() {
    this.removeAllListeners().setMaxListeners(0).disconnect();
    this.emitWithAck.mockReset().mockResolvedValue({});
  }
}

export const fakeSocket = new FakeSocket();
