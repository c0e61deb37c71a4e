import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/i18n';
import { useCurrentTime } from '@/state/useCurrentTime';
import { Badge } from '@/ui/Badge';

const REFRESH_INTERVAL_MS = 30_000;
const OVERDUE_MINUTES = 60;

/** How long a client has waited for the team's answer. */
export function WaitingBadge({ since }: { since: string }) {
  const { t } = useTranslation();
  const minuteCount = Math.max(1, dayjs(useCurrentTime(REFRESH_INTERVAL_MS)).diff(since, 'minute'));
  const label = t('staff.clients.waiting', { duration: formatDuration(minuteCount) });
  return <Badge label={label} tone={minuteCount < OVERDUE_MINUTES ? 'warning' : 'error'} />;
}

function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  if (hours >= 24) return i18n.t('staff.clients.days', { count: Math.floor(hours / 24) });
  return i18n.t(hours > 0 ? 'staff.clients.hours' : 'staff.clients.minutes', { hours, minutes: minuteCount % 60 });
}
