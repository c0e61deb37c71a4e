import { createStore } from 'zustand/vanilla';

import {
  getRetryDelayMs,
  isTransientError,
  type OutboxEntry,
  type OutgoingMessage,
  type QueuedFile,
} from '@/domain/chat/outbox';
import { AppError, getErrorCode } from '@/domain/errors';
import type { LocalFile } from '@/domain/files';
import type { MediaResponse, MessageResponse } from '@/generated';
import type { ServerSocket } from '@/net/ServerSocket';
import type { UserFiles } from '@/storage/UserFiles';
import type { UserStorage } from '@/storage/UserStorage';

import { SerialQueue } from '../SerialQueue';

const RECORD_PREFIX = 'outbox:';

interface OutboxDependencies {
  storage: Pick<UserStorage, 'listRecords' | 'writeRecord' | 'deleteRecord'>;
  files: Pick<UserFiles, 'saveOutboxFile' | 'openOutboxFile' | 'deleteOutboxFile'>;
  socket: Pick<ServerSocket, 'isConnected' | 'sendEvent' | 'subscribe'>;
  uploadFile: (
    companyId: string,
    file: LocalFile,
    options: { onProgress: (fraction: number) => void; signal: AbortSignal },
  ) => Promise<Pick<MediaResponse, 'mediaId'>>;
  /** Receives the stored message before its entry leaves the outbox. */
  onSent: (message: MessageResponse) => void;
  createId: () => string;
  getTime: () => number;
  getRandom: () => number;
}

interface OutboxState {
  entries: OutboxEntry[];
  /** The uploaded fraction of each file in transfer, by its `storedName`. */
  uploadProgress: Record<string, number>;
}

/**
 * One user's unsent messages. Each is stored before it is sent, and stays until the server has it. The messages of a
 * company are sent one at a time in order; a rejected one is skipped until the user retries or deletes it.
 */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], uploadProgress: {} }));
  private readonly storageQueue = new SerialQueue();
  /** By company: the attempt in progress, and the timer of the next one. */
  private readonly attempts = new Map<string, { clientTempId: string; controller: AbortController }>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isRunning = false;
  private areEntriesLoaded = false;

  constructor(private readonly dependencies: OutboxDependencies) {}

  /** Loads the stored entries and sends whenever the socket is connected. Returns the function that stops. */
  startSending(): () => void {
    this.isRunning = true;
    const unsubscribe = this.dependencies.socket.subscribe('connect', () => this.resumeSending());
    void this.storageQueue.runOperation(async () => {
      await this.loadEntries();
      this.resumeSending();
    });
    return () => {
      this.isRunning = false;
      unsubscribe();
      this.retryTimers.forEach((timer) => clearTimeout(timer));
      this.attempts.forEach(({ controller }) => controller.abort());
      this.attempts.clear();
    };
  }

  /** Resolves once the message and copies of its files are stored. If it rejects, nothing was queued. */
  enqueueMessage({ files = [], docType = null, quote = null, ...fields }: OutgoingMessage): Promise<void> {
    const { createId, getTime, storage } = this.dependencies;
    return this.storageQueue.runOperation(async () => {
      // The sequence number must follow those of the stored entries, even before startSending.
      if (!this.areEntriesLoaded) await this.loadEntries();
      const entry: OutboxEntry = {
        sequenceNumber: (this.entries.at(-1)?.sequenceNumber ?? 0) + 1,
        queuedAt: new Date(getTime()).toISOString(),
        request: { ...fields, clientTempId: createId() },
        files: [],
        docType,
        quote,
        error: null,
      };
      try {
        for (const file of files) {
          entry.files.push({ ...(await this.dependencies.files.saveOutboxFile(file)), mediaId: null });
        }
        await storage.writeRecord(RECORD_PREFIX + entry.request.clientTempId, entry);
      } catch (error) {
        await this.deleteFiles(entry.files);
        throw error;
      }
      this.store.setState({ entries: [...this.entries, entry] });
      void this.sendNextEntry(fields.companyId);
    });
  }

  async retryEntry(clientTempId: string): Promise<void> {
    await this.updateEntry(clientTempId, { error: null });
    this.resumeSending();
  }

  /** Sends the text and the other files of an entry, one of whose files was rejected. */
  async retryWithoutRejectedFile({ request, files, error }: OutboxEntry): Promise<void> {
    const keptFiles = files.filter((_, index) => index !== error?.fileIndex);
    await this.updateEntry(request.clientTempId, { files: keptFiles, error: null });
    this.resumeSending();
    await this.deleteFiles(files.filter((file) => !keptFiles.includes(file)));
  }

  /** Removes an entry, cancels its attempt and continues with the next one. */
  async deleteEntry(clientTempId: string): Promise<void> {
    await this.storageQueue.runOperation(async () => {
      const entry = this.findEntry(clientTempId);
      if (!entry) return;
      await this.dependencies.storage.deleteRecord(RECORD_PREFIX + clientTempId);
      this.store.setState({ entries: this.entries.filter((other) => other !== entry) });
      const { companyId } = entry.request;
      const attempt = this.attempts.get(companyId);
      if (attempt?.clientTempId === clientTempId) {
        attempt.controller.abort();
        this.attempts.delete(companyId);
      }
      void this.sendNextEntry(companyId);
      await this.deleteFiles(entry.files);
    });
  }

  /** Removes the entries that `messages` show to be stored, even if their acknowledgements never arrive. */
  confirmMessages(messages: MessageResponse[]): void {
    const sentIds = messages.flatMap(({ clientTempId }) =>
      clientTempId && this.findEntry(clientTempId) ? clientTempId : [],
    );
    // An entry that cannot be deleted now is sent again, and the server drops the duplicate.
    void Promise.allSettled(sentIds.map((clientTempId) => this.deleteEntry(clientTempId)));
  }

  private get entries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  private async loadEntries(): Promise<void> {
    const entries = await this.dependencies.storage.listRecords<OutboxEntry>(RECORD_PREFIX);
    this.store.setState({ entries: entries.sort((first, second) => first.sequenceNumber - second.sequenceNumber) });
    this.areEntriesLoaded = true;
  }

  private findEntry(clientTempId: string): OutboxEntry | undefined {
    return this.entries.find(({ request }) => request.clientTempId === clientTempId);
  }

  private resumeSending(): void {
    for (const { request } of this.entries) void this.sendNextEntry(request.companyId);
  }

  private async sendNextEntry(companyId: string, failureCount = 0): Promise<void> {
    if (!this.isRunning || !this.dependencies.socket.isConnected || this.attempts.has(companyId)) return;
    const entry = this.entries.find(({ request, error }) => request.companyId === companyId && !error);
    if (!entry) return;
    const controller = new AbortController();
    clearTimeout(this.retryTimers.get(companyId));
    this.attempts.set(companyId, { clientTempId: entry.request.clientTempId, controller });
    const [result] = await Promise.allSettled([this.settleEntry(entry, controller.signal)]);
    // The entry has left the outbox or the outbox has stopped, and either has already ended this attempt.
    if (controller.signal.aborted) return;
    this.attempts.delete(companyId);
    if (result.status === 'fulfilled') {
      void this.sendNextEntry(companyId);
    } else {
      const delayMs = getRetryDelayMs(failureCount + 1, this.dependencies.getRandom());
      const timer = setTimeout(() => void this.sendNextEntry(companyId, failureCount + 1), delayMs);
      this.retryTimers.set(companyId, timer);
    }
  }

  /** Leaves `entry` either sent or rejected. Rejects if the attempt has to be repeated. */
  private async settleEntry(entry: OutboxEntry, signal: AbortSignal): Promise<void> {
    const { request, docType } = entry;
    let message: MessageResponse;
    try {
      const attachments = (await this.uploadFiles(entry, signal)).map((mediaId) => ({ mediaId, docType }));
      if (signal.aborted) return;
      ({ message } = await this.dependencies.socket.sendEvent('message:send', { ...request, attachments }));
    } catch (error) {
      if (signal.aborted || isTransientError(error)) throw error;
      if (getErrorCode(error) !== 'upload_not_found') return this.recordRejection(request.clientTempId, error);
      // The server removes uploads that stay unattached for long, so the next attempt uploads the files again.
      await this.updateEntry(request.clientTempId, { files: entry.files.map((file) => ({ ...file, mediaId: null })) });
      throw error;
    }
    this.dependencies.onSent(message);
    await this.deleteEntry(request.clientTempId);
  }

  private async uploadFiles(entry: OutboxEntry, signal: AbortSignal): Promise<string[]> {
    const files = [...entry.files];
    for (const [index, file] of files.entries()) {
      if (file.mediaId) continue;
      files[index] = { ...file, mediaId: await this.uploadFile(entry.request.companyId, file, signal) };
      await this.updateEntry(entry.request.clientTempId, { files: [...files] });
    }
    return files.flatMap((file) => file.mediaId ?? []);
  }

  private async uploadFile(companyId: string, file: QueuedFile, signal: AbortSignal): Promise<string> {
    const localFile = await this.dependencies.files.openOutboxFile(file);
    const onProgress = (fraction: number | null) => {
      const uploadProgress = { ...this.store.getState().uploadProgress };
      if (fraction === null) delete uploadProgress[file.storedName];
      else uploadProgress[file.storedName] = fraction;
      this.store.setState({ uploadProgress });
    };
    onProgress(0);
    try {
      return (await this.dependencies.uploadFile(companyId, localFile, { onProgress, signal })).mediaId;
    } finally {
      onProgress(null);
    }
  }

  private recordRejection(clientTempId: string, error: unknown): Promise<void> {
    // Files are uploaded in order, so the first one without a mediaId is the one that failed.
    const fileIndex = this.findEntry(clientTempId)?.files.findIndex((file) => !file.mediaId) ?? -1;
    const values = error instanceof AppError ? error.values : {};
    return this.updateEntry(clientTempId, {
      error: { code: getErrorCode(error), values, fileIndex: fileIndex === -1 ? null : fileIndex },
    });
  }

  private updateEntry(clientTempId: string, changes: Partial<OutboxEntry>): Promise<void> {
    return this.storageQueue.runOperation(async () => {
      const entry = this.findEntry(clientTempId);
      if (!entry) return;
      const updatedEntry = { ...entry, ...changes };
      await this.dependencies.storage.writeRecord(RECORD_PREFIX + clientTempId, updatedEntry);
      this.store.setState({ entries: this.entries.map((other) => (other === entry ? updatedEntry : other)) });
    });
  }

  /** A copy that cannot be deleted only takes space until sign-out, so a failure is not reported. */
  private async deleteFiles(files: QueuedFile[]): Promise<void> {
    await Promise.allSettled(files.map((file) => this.dependencies.files.deleteOutboxFile(file)));
  }
}
