import { applyChanges, getVisibleWindow, mergeMessages, showWindow, type Thread } from '@/domain/chat/thread';
import type { ListMessagesData, MessageContext, MessagePage, MessageResponse } from '@/generated';
import type { ServerSocket } from '@/net/ServerSocket';

import { SerialQueue } from '../SerialQueue';

const CATCH_UP_PAGE_SIZE = 250;

export interface ThreadSyncDependencies {
  cache: {
    readThread: (companyId: string) => Thread | undefined;
    writeThread: (companyId: string, thread: Thread) => void;
  };
  http: {
    listMessages: (companyId: string, query: ListMessagesData['query']) => Promise<MessagePage>;
    getMessageContext: (messageId: string) => Promise<MessageContext>;
  };
  socket: Pick<ServerSocket, 'subscribe'>;
  /** Receives the messages of each catch-up page and live event, after they are in the cache. */
  onMessages: (messages: MessageResponse[]) => void;
  getTime: () => number;
}

/**
 * Keeps the cached threads equal to the server's. Only a response moves `syncCursor`: a live event says nothing about
 * the events that were missed before it.
 */
export class ThreadSync {
  private readonly requestQueues = new Map<string, SerialQueue>();
  /** By company: the live events since its current request began. They may be newer than the response. */
  private readonly concurrentEvents = new Map<string, MessageResponse[]>();

  constructor(private readonly dependencies: ThreadSyncDependencies) {}

  /** Applies live events. Returns the function that stops. */
  subscribeToEvents(): () => void {
    const cleanups = (['message:new', 'message:update'] as const).map((name) =>
      this.dependencies.socket.subscribe(name, (message) => this.receiveMessage(message)),
    );
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  receiveMessage(message: MessageResponse): void {
    this.concurrentEvents.get(message.companyId)?.push(message);
    this.updateThread(message.companyId, (thread) => applyChanges(thread, [message]));
    this.dependencies.onMessages([message]);
  }

  /** Fetches every change since the thread's cursor, or the latest page of a thread that is not cached. */
  synchronizeThread(companyId: string): Promise<void> {
    return this.runRequest(companyId, (thread) =>
      thread ? this.fetchChanges(companyId, thread.syncCursor) : this.fetchLatestPage(companyId),
    );
  }

  loadOlderMessages(companyId: string): Promise<void> {
    return this.runRequest(companyId, async (thread) => {
      const window = thread && getVisibleWindow(thread);
      if (!window?.hasOlder) return;
      const page = await this.dependencies.http.listMessages(companyId, {
        createdBefore: window.messages[0]?.createdAt,
      });
      this.extendWindow(companyId, window.anchorId, page, 'hasOlder');
    });
  }

  loadNewerMessages(companyId: string): Promise<void> {
    return this.runRequest(companyId, async (thread) => {
      if (!thread?.excerpt) return;
      const { messages, anchorId } = thread.excerpt;
      const page = await this.dependencies.http.listMessages(companyId, { createdAfter: messages.at(-1)?.createdAt });
      this.extendWindow(companyId, anchorId, page, 'hasNewer');
    });
  }

  /** Brings `messageId` into the visible window and returns it. A message that is cached needs no connection. */
  async revealMessage(companyId: string, messageId: string): Promise<MessageResponse | undefined> {
    const findMessage = (messages: MessageResponse[] = []) => messages.find(({ id }) => id === messageId);
    const thread = this.dependencies.cache.readThread(companyId);
    const latestMessage = findMessage(thread?.latest.messages);
    if (latestMessage) this.showLatestMessages(companyId);
    const cachedMessage = latestMessage ?? findMessage(thread?.excerpt?.messages);
    if (cachedMessage) return cachedMessage;
    return this.runRequest(companyId, async () => {
      const { items: messages, ...bounds } = await this.dependencies.http.getMessageContext(messageId);
      const message = findMessage(messages);
      if (message?.companyId !== companyId) return undefined;
      this.updateThread(companyId, (current) => showWindow(current, { ...bounds, messages, anchorId: messageId }));
      return message;
    });
  }

  showLatestMessages(companyId: string): void {
    this.updateThread(companyId, (thread) => (thread.excerpt ? { ...thread, excerpt: null } : thread));
  }

  private async fetchLatestPage(companyId: string): Promise<void> {
    const page = await this.dependencies.http.listMessages(companyId, {});
    const messages = mergeMessages([], page.items);
    const latest = { messages, hasOlder: page.nextCursor !== null, hasNewer: false, anchorId: null };
    this.dependencies.cache.writeThread(companyId, { latest, excerpt: null, ...this.readSyncPosition(page) });
    this.dependencies.onMessages(messages);
  }

  private async fetchChanges(companyId: string, updatedAfter: string): Promise<void> {
    const page = await this.dependencies.http.listMessages(companyId, { updatedAfter, limit: CATCH_UP_PAGE_SIZE });
    this.updateThread(companyId, (thread) => ({ ...applyChanges(thread, page.items), ...this.readSyncPosition(page) }));
    this.dependencies.onMessages(page.items);
    if (page.nextCursor !== null) await this.fetchChanges(companyId, page.syncCursor);
  }

  private readSyncPosition({ syncCursor, serverTime }: MessagePage): Pick<Thread, 'syncCursor' | 'clockOffsetMs'> {
    return { syncCursor, clockOffsetMs: Date.parse(serverTime) - this.dependencies.getTime() };
  }

  private extendWindow(
    companyId: string,
    anchorId: string | null,
    page: MessagePage,
    bound: 'hasOlder' | 'hasNewer',
  ): void {
    this.updateThread(companyId, (thread) => {
      const window = getVisibleWindow(thread);
      // The user has left the window that `page` adjoins.
      if (window.anchorId !== anchorId) return thread;
      const messages = mergeMessages(window.messages, page.items);
      return showWindow(thread, { ...window, messages, [bound]: page.nextCursor !== null });
    });
  }

  /** Runs a company's requests one at a time, so that no history page is older than the cursor when it is applied. */
  private runRequest<Result>(companyId: string, request: (thread?: Thread) => Promise<Result>): Promise<Result> {
    const queue = this.requestQueues.get(companyId) ?? new SerialQueue();
    this.requestQueues.set(companyId, queue);
    return queue.runOperation(async () => {
      const events: MessageResponse[] = [];
      this.concurrentEvents.set(companyId, events);
      try {
        return await request(this.dependencies.cache.readThread(companyId));
      } finally {
        this.concurrentEvents.delete(companyId);
        if (events.length > 0) this.updateThread(companyId, (thread) => applyChanges(thread, events));
      }
    });
  }

  private updateThread(companyId: string, update: (thread: Thread) => Thread): void {
    const { readThread, writeThread } = this.dependencies.cache;
    const thread = readThread(companyId);
    if (thread) writeThread(companyId, update(thread));
  }
}
