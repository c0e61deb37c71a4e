import { useTranslation } from 'react-i18next';

import { Badge } from '@/ui/Badge';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/theme';

import type { RequestStatus } from './useRequestStatus';

const BADGE_PROPS: Record<RequestStatus, { tone: Tone; icon?: IconName }> = {
  open: { tone: 'warning' },
  overdue: { tone: 'error' },
  queued: { tone: 'neutral', icon: 'clock' },
  answered: { tone: 'info' },
  returned: { tone: 'error' },
  closed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral' },
};

export function RequestBadge({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`requests.statuses.${status}`)} {...BADGE_PROPS[status]} />;
}
