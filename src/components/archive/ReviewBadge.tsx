import { useTranslation } from 'react-i18next';

import type { AttachmentResponse } from '@/generated';
import { Badge } from '@/ui/Badge';

const REVIEW_STATUS_STYLES = {
  received: { tone: 'neutral', icon: 'clock' },
  accepted: { tone: 'success', icon: 'check' },
  returned: { tone: 'error', icon: 'error' },
  replaced: { tone: 'neutral', icon: 'retry' },
} as const;

export function getReviewStatus(attachment: AttachmentResponse): keyof typeof REVIEW_STATUS_STYLES {
  return attachment.isReplaced ? 'replaced' : attachment.reviewState;
}

export function ReviewBadge({ attachment }: { attachment: AttachmentResponse }) {
  const { t } = useTranslation();
  const status = getReviewStatus(attachment);
  return <Badge {...REVIEW_STATUS_STYLES[status]} label={t(`documents.statuses.${status}`)} />;
}
