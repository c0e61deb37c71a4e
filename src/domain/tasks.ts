import type { TaskResponse } from '@/generated';

import { getToday } from './dates';

export type TaskUrgency = 'overdue' | 'today' | 'upcoming' | 'undated' | 'done';

export function getTaskUrgency(
  { taskState, taskDue, companyTimeZone }: TaskResponse,
  now: Date = new Date(),
): TaskUrgency {
  if (taskState === 'done') return 'done';
  if (taskDue === null) return 'undated';
  const today = getToday(companyTimeZone, now);
  if (taskDue < today) return 'overdue';
  return taskDue === today ? 'today' : 'upcoming';
}
