import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import type { Draft } from '@/domain/chat/draft';

import type { DraftStore } from './Drafts';
import { useChatServices } from './services';

const WRITE_DELAY_MS = 300;

/**
 * Returns the company's draft, or null until it is read from the device. It is a store rather than React state so that
 * a keystroke renders only the composer.
 */
export function useDraftStore(companyId: string): DraftStore | null {
  const { drafts } = useChatServices();
  const [draftStore, setDraftStore] = useState<DraftStore | null>(null);

  useEffect(() => void drafts.openStore(companyId).then(setDraftStore), [drafts, companyId]);

  useEffect(() => {
    if (!draftStore) return;
    // After a failed write the draft is still in memory, and sending it reports the storage error.
    const writeDraft = (draft: Draft) => void drafts.writeDraft(companyId, draft).catch(() => undefined);
    const saveDraft = debounce(writeDraft, WRITE_DELAY_MS, { maxWait: WRITE_DELAY_MS });
    const unsubscribe = draftStore.subscribe((draft) => {
      saveDraft(draft);
      // A sent text must not return as a draft if the app is closed right away.
      if (draft.body === '') saveDraft.flush();
    });
    return () => {
      unsubscribe();
      saveDraft.flush();
    };
  }, [draftStore, drafts, companyId]);

  return draftStore;
}
