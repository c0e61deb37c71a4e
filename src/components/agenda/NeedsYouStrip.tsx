import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isOutstanding } from '@/domain/documentRequests';
import { hasPermission } from '@/domain/permissions';
import type { AgendaResponse } from '@/generated';
import { i18n } from '@/i18n';
import { useAgenda } from '@/state/agenda';
import { useCurrentCompany } from '@/state/companies';
import { useQueuedAnswerIds } from '@/state/documentRequests';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { fontFamilies, MIN_TARGET_SIZE, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsNarrow } from '@/ui/useIsNarrow';

/** Counts the client's duties above the chat and opens the agenda. It is always there, so the chat never shifts. */
export function NeedsYouStrip() {
  const { t } = useTranslation();
  const colors = useColors();
  const company = useCurrentCompany();
  const { data: agenda } = useAgenda(company.id);
  const queuedIds = useQueuedAnswerIds(company.id);
  const audience = hasPermission(company, 'team') ? 'team' : 'client';
  const duties = agenda && describeDuties(agenda, queuedIds);
  const variant = useIsNarrow() ? 'caption' : 'body';
  const isDone = duties === '';

  return (
    <Touchable
      onPress={() => router.push(`/companies/${company.id}/agenda`)}
      style={[styles.strip, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Icon name={isDone ? 'approvals' : 'flag'} size={20} color={isDone ? 'success' : 'info'} isFilled />
      <Text variant={variant} style={styles.text}>
        {isDone ? (
          t(`agenda.${audience}.doneTitle`)
        ) : (
          <Text variant={variant} style={styles.title}>
            {t(`agenda.${audience}.title`) + (duties ? ': ' : '')}
          </Text>
        )}
        {duties}
      </Text>
      <Icon name="forward" size={18} color="info" />
    </Touchable>
  );
}

/** "2 payments, 2 documents". A document whose answer is in the outbox is not counted. */
function describeDuties(agenda: AgendaResponse, queuedIds: Set<string>): string {
  const requests = agenda.months.flatMap((month) => month.requests).filter(isOutstanding);
  const queuedCount = [...requests, ...agenda.returnedDocuments].filter(({ id }) => queuedIds.has(id)).length;
  const counts = { payments: agenda.orderCount, documents: agenda.documentCount - queuedCount };
  return (['payments', 'documents'] as const)
    .filter((duty) => counts[duty] > 0)
    .map((duty) => i18n.t(`agenda.counts.${duty}`, { count: counts[duty] }))
    .join(', ');
}

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
  title: { fontFamily: fontFamilies.bold },
});
