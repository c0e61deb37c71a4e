import type { MessageResponse } from '@/generated';

import { type CalendarDate, toCalendarDate } from './dates';

export type TaskUrgency = 'overdue' | 'today' | 'upcoming' | 'undated' | 'done';

export function getTaskUrgency(
  { taskState, taskDue }: MessageResponse,
  today: CalendarDate = toCalendarDate(new Date()),
): TaskUrgency {
  if (taskState === 'done') return 'done';
  if (taskDue === null) return 'undated';
  if (taskDue < today) return 'overdue';
  return taskDue === today ? 'today' : 'upcoming';
}
