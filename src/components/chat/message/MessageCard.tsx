import { BotJobCard } from '@/components/bot/BotJobCard';
import { DemandCard } from '@/components/demands/DemandCard';
import { OrderCard } from '@/components/orders/OrderCard';
import { ReportCard } from '@/components/reports/ReportCard';
import { DocumentRequestCard } from '@/components/requests/DocumentRequestCard';
import type { MessageResponse } from '@/generated';

import { MessageText } from './MessageText';

export function MessageCard({ message }: { message: MessageResponse }) {
  if (message.botJob) return <BotJobCard job={message.botJob} />;
  if (message.demand) return <DemandCard demand={message.demand} />;
  if (message.documentRequest) return <DocumentRequestCard request={message.documentRequest} />;
  if (message.order) return <OrderCard order={message.order} />;
  if (message.report) return <ReportCard report={message.report} />;
  return <MessageText text={message.body} isOwn={false} />;
}
