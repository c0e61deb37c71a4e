import { createStore, type StoreApi } from 'zustand';

import { type Draft, EMPTY_DRAFT, isConfidentialDraft } from '@/domain/chat/draft';
import type { UserStorage } from '@/storage/UserStorage';

const RECORD_PREFIX = 'draft:';

export type DraftStore = StoreApi<Draft>;

/** One user's drafts. Each company has one store, which outlives its chat screens and is shared between them. */
export class Drafts {
  private readonly stores = new Map<string, Promise<DraftStore>>();

  constructor(private readonly storage: UserStorage) {}

  openStore(companyId: string): Promise<DraftStore> {
    const store = this.stores.get(companyId) ?? this.loadStore(companyId);
    this.stores.set(companyId, store);
    return store;
  }

  /** Picked files are not stored: they are in the cache directory, which the system may empty. */
  writeDraft(companyId: string, draft: Draft): Promise<void> {
    const isEmpty = draft.body === '' && !draft.quote && !draft.isConfidential && !draft.isTask;
    if (isEmpty) return this.storage.deleteRecord(RECORD_PREFIX + companyId);
    return this.storage.writeRecord(RECORD_PREFIX + companyId, { ...draft, files: [] });
  }

  /** Deletes the quoted text, which the user may no longer have access to. Their own text keeps its audience. */
  async removeQuote(companyId: string): Promise<void> {
    const store = await this.openStore(companyId);
    store.setState((draft) => ({ quote: null, isConfidential: isConfidentialDraft(draft) }));
    await this.writeDraft(companyId, store.getState());
  }

  private async loadStore(companyId: string): Promise<DraftStore> {
    const draft = await this.storage.readRecord<Draft>(RECORD_PREFIX + companyId).catch(() => null);
    return createStore(() => ({ ...EMPTY_DRAFT, ...draft }));
  }
}
