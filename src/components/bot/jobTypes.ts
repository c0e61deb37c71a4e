import type { BotJobType } from '@/generated';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

export const JOB_TYPE_ICONS: Record<BotJobType, { icon: IconName; tone: Tone }> = {
  ndfl2: { icon: 'document', tone: 'info' },
  payments: { icon: 'salary', tone: 'success' },
  vacation: { icon: 'vacation', tone: 'warning' },
  sick: { icon: 'sickLeave', tone: 'error' },
};

export const JOB_TYPES = Object.keys(JOB_TYPE_ICONS) as BotJobType[];
