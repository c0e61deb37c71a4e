import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { prefillDraft } from '@/domain/chat/draft';
import type { DraftStore } from '@/state/chat/Drafts';

type ChatParams = Partial<Record<'messageId' | 'draft' | 'taskTopic', string>>;

/** Acts on the parameters of a link to the chat, and clears them so that the same link works again. */
export function useChatParams(draftStore: DraftStore | null, jumpToMessage: (messageId: string) => void): void {
  const navigation = useNavigation<{ setParams: (params: ChatParams) => void }>();
  const { messageId, draft: text, taskTopic } = useLocalSearchParams<ChatParams>();

  useEffect(() => {
    if (!messageId) return;
    jumpToMessage(messageId);
    navigation.setParams({ messageId: undefined });
  }, [jumpToMessage, messageId, navigation]);

  useEffect(() => {
    if (!text || !draftStore) return;
    draftStore.setState((draft) => prefillDraft(draft, text, taskTopic));
    navigation.setParams({ draft: undefined, taskTopic: undefined });
  }, [draftStore, navigation, taskTopic, text]);
}
