import type { MessageResponse } from '@/generated';

import { MessageText } from './MessageText';

export function MessageCard({ message }: { message: MessageResponse }) {
  return <MessageText text={message.body} isOwn={false} />;
}
