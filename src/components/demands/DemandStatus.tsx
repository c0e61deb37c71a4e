import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getToday } from '@/domain/dates';
import { hasPermission } from '@/domain/permissions';
import type { DemandResponse, DemandState } from '@/generated';
import { formatDate } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing, type Tone } from '@/ui/theme';

export const STATE_TONES: Record<DemandState, Tone> = { received: 'info', answering: 'warning', closed: 'success' };

export function DemandBadge({ state }: { state: DemandState }) {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]} label={t(`demands.states.${state}`)} />;
}

/** The due date of an open demand or else its date of receipt, and whether the client has to send documents. */
export function DemandStatus({ demand }: { demand: DemandResponse }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const dueDate = demand.state === 'closed' ? null : demand.responseDueDate;
  const isOverdue = dueDate !== null && dueDate < getToday(company.timeZone);
  const dateText = dueDate
    ? t(isOverdue ? 'demands.overdueSince' : 'demands.replyBy', { date: formatDate(dueDate) })
    : t('demands.receivedOn', { date: formatDate(demand.receivedAt) });

  return (
    <View style={styles.status}>
      <Text variant="caption" color={isOverdue ? 'error' : 'textSecondary'}>
        {dateText}
      </Text>
      <ClientAction demand={demand} isTeam={hasPermission(company, 'team')} />
    </View>
  );
}

function ClientAction({ demand: { needsDocuments, state }, isTeam }: { demand: DemandResponse; isTeam: boolean }) {
  const { t } = useTranslation();
  if (!needsDocuments && (isTeam || state === 'closed')) return null;
  const color = needsDocuments ? 'warning' : 'success';
  const clientText = t(needsDocuments ? 'demands.documentsNeeded' : 'demands.noActionNeeded');
  return (
    <View style={styles.action}>
      <Icon isFilled name={needsDocuments ? 'error' : 'approvals'} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.actionText}>
        {isTeam ? t('demands.awaitingDocuments') : clientText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xxs },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actionText: { flexShrink: 1 },
});
