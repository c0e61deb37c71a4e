import type { Adapters } from '@/adapters';
import type { MessagePage, MessageResponse, VerifyResponse } from '@/generated';

import { DeviceDisk } from './DeviceDisk';
import { FaultProxy } from './FaultProxy';
import type { launchHeadlessApp } from './headlessApp';
import type { Random } from './Random';
import type { ServerProcess } from './ServerProcess';
import { waitUntil } from './waitUntil';

export interface MessageContent {
  body: string;
  isConfidential?: boolean;
  photos?: Buffer<ArrayBuffer>[];
}

/** One user's phone, with the chat of `companyId` open. */
export class Device {
  readonly disk = new DeviceDisk();
  readonly proxy: FaultProxy;
  private app!: Awaited<ReturnType<typeof launchHeadlessApp>>;
  private apiUrl = '';
  private killController = new AbortController();

  constructor(
    private readonly server: ServerProcess,
    readonly companyId: string,
    readonly credentials: VerifyResponse,
    random: Random,
  ) {
    this.proxy = new FaultProxy(server.socketPath, random);
  }

  get outboxEntries() {
    return this.app.outbox.store.getState().entries;
  }

  get cachedMessages() {
    return this.app.readThread()?.messages;
  }

  async signIn() {
    this.apiUrl = await this.proxy.startListening();
    await this.launchApp(this.credentials);
    await waitUntil(() => expect(this.app.socket.isConnected && this.cachedMessages).toEqual([]));
  }

  powerOff() {
    this.killApp();
    this.proxy.stopListening();
  }

  async restartApp() {
    this.killApp();
    await this.launchApp();
  }

  async sendMessage({ photos = [], ...fields }: MessageContent) {
    const files = photos.map((photo, index) => {
      const uri = `file:///picker/${index}.png`;
      this.disk.files.set(uri, photo);
      return { uri, name: `photo-${index}.png`, mime: 'image/png', sizeBytes: photo.length };
    });
    await this.app.outbox.enqueueMessage({ ...fields, companyId: this.companyId, files });
    // The system may delete a picker's file at any time.
    files.forEach(({ uri }) => this.disk.files.delete(uri));
  }

  /** Scrolls to the start of the chat. Unlike a catch-up, that cannot fill a gap in the cached messages. */
  async loadHistory() {
    while (this.app.readThread()?.hasOlder) await this.app.threadSync.loadOlderMessages(this.companyId);
  }

  /** Fetches the whole thread as this user, oldest first, without the app's code or the proxy. */
  async fetchMessages() {
    const messages: MessageResponse[] = [];
    let cursor: string | null = null;
    do {
      const options = { params: { cursor, limit: 250 } };
      const page: MessagePage = await this.fetchData(`/companies/${this.companyId}/messages`, options);
      messages.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return messages.reverse();
  }

  fetchPhotos({ attachments }: MessageResponse): Promise<Buffer[]> {
    const options = { responseType: 'arraybuffer' };
    return Promise.all(attachments.map(({ mediaId }) => this.fetchData(`/media/${mediaId}`, options)));
  }

  private async fetchData(path: string, options: object) {
    const headers = { Authorization: `Bearer ${this.credentials.token}` };
    return (await this.server.http.get(path, { ...options, headers })).data;
  }

  /** Each launch loads its own copy of the app's modules, so nothing but the disk outlives it. */
  private async launchApp(credentials?: VerifyResponse) {
    this.killController = new AbortController();
    const { asyncStorage, ...stores } = this.disk.openStorage(this.killController.signal);
    let launchCopy!: typeof launchHeadlessApp;
    jest.isolateModules(() => {
      jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
      launchCopy = jest.requireActual('./headlessApp').launchHeadlessApp;
    });
    const adapters = { ...stores, apiUrl: this.apiUrl } as unknown as Adapters;
    this.app = await launchCopy(adapters, this.companyId, credentials);
  }

  private killApp() {
    this.killController.abort();
    this.app.stopApp();
  }
}
