import { useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ChatFrame } from '@/components/chat/ChatFrame';
import { Composer } from '@/components/chat/composer/Composer';
import { ReadOnlyBanner } from '@/components/chat/ReadOnlyBanner';
import { ThreadView } from '@/components/chat/ThreadView';
import { useChatParams } from '@/components/chat/useChatParams';
import { useThreadNavigation } from '@/components/chat/useThreadNavigation';
import { buildQuote } from '@/domain/chat/messages';
import type { MessageResponse } from '@/generated';
import { useDraftStore } from '@/state/chat/draft';
import { useCurrentCompany } from '@/state/companies';

export default function ChatScreen() {
  const company = useCurrentCompany();
  const isWritable = company.state === 'active';
  const navigation = useThreadNavigation(company.id);
  const draftStore = useDraftStore(company.id);
  const inputRef = useRef<TextInput>(null);
  useChatParams(draftStore, navigation.jumpToMessage);

  const replyToMessage = useCallback(
    (message: MessageResponse) => {
      draftStore?.setState({ quote: buildQuote(message) });
      inputRef.current?.focus();
    },
    [draftStore],
  );

  return (
    <ChatFrame>
      <ThreadView navigation={navigation} onReply={isWritable ? replyToMessage : undefined} />
      {!isWritable && <ReadOnlyBanner />}
      {isWritable && draftStore && (
        <Composer
          draftStore={draftStore}
          inputRef={inputRef}
          onJumpToMessage={navigation.jumpToMessage}
          onQueued={navigation.jumpToLatest}
        />
      )}
    </ChatFrame>
  );
}
