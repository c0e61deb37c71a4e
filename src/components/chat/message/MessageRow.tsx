import { memo } from 'react';
import { View } from 'react-native';

import { getReplyQuote, isTypedMessage } from '@/domain/chat/messages';
import type { RowPosition } from '@/domain/chat/rows';
import type { MessageResponse } from '@/generated';
import { i18n } from '@/i18n';
import { useColors } from '@/ui/theme';

import { Attachments } from './Attachments';
import { AuthorAvatar, AuthorLine } from './Author';
import { Bubble } from './Bubble';
import type { MessageActions } from './MessageActions';
import { MessageCard } from './MessageCard';
import { type DeliveryStatus, MessageFooter } from './MessageFooter';
import { MessageText } from './MessageText';
import { QuoteBox } from './QuoteBox';
import { DaySeparator, SystemEvent, UnreadDivider } from './Separators';
import { SwipeToReply } from './SwipeToReply';
import { TaskLine } from './TaskLine';

interface MessageRowProps extends RowPosition {
  message: MessageResponse;
  /** Null unless the user wrote the message. */
  status: DeliveryStatus | null;
  isHighlighted: boolean;
  actions: MessageActions;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, startsDay, startsUnread, isHighlighted } = props;
  const colors = useColors();
  return (
    <>
      {startsDay && <DaySeparator timestamp={message.createdAt} />}
      {startsUnread && <UnreadDivider />}
      <View style={isHighlighted && { backgroundColor: colors.highlight }}>
        {message.systemCode ? (
          <SystemEvent code={message.systemCode} values={message.systemValues} />
        ) : (
          <MessageBubble {...props} />
        )}
      </View>
    </>
  );
});

function MessageBubble({ message, status, startsGroup, endsGroup, actions }: MessageRowProps) {
  const { replyToMessage } = actions;
  const isOwn = status !== null;
  const isTyped = isTypedMessage(message);
  const hasAuthorLine = !isOwn && startsGroup;
  const quote = getReplyQuote(message);
  const openMenu = () => actions.openMessageMenu(message);

  return (
    <SwipeToReply onReply={replyToMessage && (() => replyToMessage(message))}>
      <Bubble
        isOwn={isOwn}
        isWide={!isTyped || message.attachments.length > 0}
        startsGroup={startsGroup}
        avatar={endsGroup && <AuthorAvatar message={message} />}
        onOpenMenu={openMenu}
      >
        {hasAuthorLine && <AuthorLine message={message} />}
        {message.isTask && <TaskLine task={message} isOwn={isOwn} />}
        {quote && <QuoteBox quote={quote} isOwn={isOwn} onJump={actions.jumpToMessage} />}
        <Attachments
          attachments={message.attachments}
          isAtTop={!hasAuthorLine && !message.isTask && !quote}
          onOpenMenu={openMenu}
        />
        {isTyped ? (
          <MessageText text={getBody(message)} isOwn={isOwn} />
        ) : (
          <MessageCard key={message.id} message={message} />
        )}
        <MessageFooter
          timestamp={message.createdAt}
          status={status}
          isConfidential={message.isConfidential}
          onOpenMenu={openMenu}
        />
      </Bubble>
    </SwipeToReply>
  );
}

/** A message is left empty when the team removes its only file. */
function getBody({ body, attachments }: MessageResponse): string {
  return body === '' && attachments.length === 0 ? i18n.t('documents.removal.done') : body;
}
