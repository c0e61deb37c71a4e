import type { NotificationKind } from '@/generated';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

export const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  message: { icon: 'chat', tone: 'info' },
  bot_job: { icon: 'bot', tone: 'info' },
  order: { icon: 'payment', tone: 'info' },
  document_request: { icon: 'camera', tone: 'violet' },
  demand: { icon: 'demand', tone: 'warning' },
  report: { icon: 'report', tone: 'success' },
};
