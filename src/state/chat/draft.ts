import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { type Draft, EMPTY_DRAFT } from '@/domain/chat/draft';
import type { UserStorage } from '@/storage/UserStorage';

import { useSession } from '../session';

const WRITE_DELAY_MS = 300;

export type DraftStore = StoreApi<Draft>;

/**
 * Returns the company's draft, or null until it is read from the device. It is a store rather than React state so that
 * a keystroke renders only the composer.
 */
export function useDraftStore(companyId: string): DraftStore | null {
  const { storage } = useSession();
  const [draftStore, setDraftStore] = useState<DraftStore | null>(null);
  const recordName = `draft:${companyId}`;

  useEffect(() => {
    void storage
      .readRecord<Draft>(recordName)
      .catch(() => null)
      .then((draft) => setDraftStore(createStore(() => ({ ...EMPTY_DRAFT, ...draft }))));
  }, [storage, recordName]);

  useEffect(() => {
    if (!draftStore) return;
    const saveDraft = debounce((draft: Draft) => void writeDraft(storage, recordName, draft), WRITE_DELAY_MS, {
      maxWait: WRITE_DELAY_MS,
    });
    const unsubscribe = draftStore.subscribe((draft) => {
      saveDraft(draft);
      // A sent text must not return as a draft if the app is closed right away.
      if (draft.body === '') saveDraft.flush();
    });
    return () => {
      unsubscribe();
      saveDraft.flush();
    };
  }, [draftStore, storage, recordName]);

  return draftStore;
}

/** Picked files are not stored: they are in the cache directory, which the system may empty. */
function writeDraft(storage: UserStorage, recordName: string, draft: Draft): Promise<void> {
  if (draft.body === '' && !draft.quote) return storage.deleteRecord(recordName);
  return storage.writeRecord(recordName, { ...draft, files: [] });
}
