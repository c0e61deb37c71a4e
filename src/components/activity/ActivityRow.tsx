import { useTranslation } from 'react-i18next';

import type { ActivityAction, ActivityEntryResponse } from '@/generated';
import { formatMoney, formatTime, joinParts } from '@/i18n/format';
import type { IconName } from '@/ui/Icon';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme';

const ACTION_ICONS: Record<ActivityAction, { icon: IconName; tone: Tone }> = {
  request_created: { icon: 'camera', tone: 'violet' },
  request_cancelled: { icon: 'close', tone: 'neutral' },
  document_sent: { icon: 'document', tone: 'info' },
  document_accepted: { icon: 'check', tone: 'success' },
  document_returned: { icon: 'retry', tone: 'error' },
  document_removed: { icon: 'delete', tone: 'neutral' },
  order_created: { icon: 'payment', tone: 'info' },
  order_approved: { icon: 'approvals', tone: 'success' },
  order_rejected: { icon: 'close', tone: 'error' },
  order_cancelled: { icon: 'close', tone: 'neutral' },
  order_expired: { icon: 'clock', tone: 'neutral' },
  order_paid: { icon: 'payment', tone: 'success' },
  statement_uploaded: { icon: 'documents', tone: 'info' },
  report_filed: { icon: 'report', tone: 'success' },
  report_retracted: { icon: 'delete', tone: 'neutral' },
  demand_received: { icon: 'demand', tone: 'warning' },
  demand_answering: { icon: 'edit', tone: 'warning' },
  demand_closed: { icon: 'check', tone: 'success' },
  access_granted: { icon: 'addPerson', tone: 'violet' },
  access_revoked: { icon: 'confidential', tone: 'neutral' },
  company_activated: { icon: 'company', tone: 'success' },
  company_suspended: { icon: 'company', tone: 'warning' },
  tax_regime_changed: { icon: 'tax', tone: 'warning' },
  became_employer: { icon: 'people', tone: 'info' },
  archive_exported: { icon: 'download', tone: 'neutral' },
};

export function ActivityRow({ entry }: { entry: ActivityEntryResponse }) {
  const { t } = useTranslation();
  const { action, actor, actorRole, subjectUser, subjectRole, amountKopecks, reason } = entry;
  const subject = joinParts(subjectUser?.displayName || entry.subject, subjectRole && t(`common.roles.${subjectRole}`));
  const actorText = actor
    ? joinParts(actor.displayName || t('activity.deletedUser'), actorRole && t(`common.roles.${actorRole}`))
    : t('activity.automatic');
  return (
    <Row leading={<IconBox {...ACTION_ICONS[action]} size={40} />} title={t(`activity.actions.${action}`)}>
      {subject ? <Text>{subject}</Text> : null}
      {amountKopecks ? <Text variant="label">{formatMoney(amountKopecks)}</Text> : null}
      {reason ? <Text color="textSecondary">{t('activity.reason', { reason })}</Text> : null}
      <Text variant="caption" color="textSecondary">
        {joinParts(formatTime(entry.createdAt), actorText)}
      </Text>
    </Row>
  );
}
