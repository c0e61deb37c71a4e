import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getToday } from '@/domain/dates';
import { findRoleHolder } from '@/domain/memberships';
import { getFirstName } from '@/domain/names';
import type { MessageResponse } from '@/generated';
import { formatDate, joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useMemberships } from '@/state/memberships';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing, type Tone } from '@/ui/theme';

const STATUS_TONES = { open: 'info', overdue: 'error', done: 'success' } satisfies Record<string, Tone>;

interface TaskLineProps {
  /** An unsent task has only its due date. */
  task: Partial<Pick<MessageResponse, 'taskState' | 'taskDue' | 'assigneeRole' | 'taskClosedBy'>>;
  isOwn: boolean;
}

export function TaskLine({ task: { taskState, taskDue, assigneeRole, taskClosedBy }, isOwn }: TaskLineProps) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { data: memberships } = useMemberships(company.id);
  const assignee = assigneeRole && findRoleHolder(memberships ?? [], assigneeRole)?.user;
  const assigneeName = assignee
    ? getFirstName(assignee.displayName)
    : assigneeRole && t(`common.roles.${assigneeRole}`);

  const isDone = taskState === 'done';
  const openStatus = taskDue && taskDue < getToday(company.timeZone) ? 'overdue' : 'open';
  const status = isDone ? 'done' : openStatus;
  const details = isDone
    ? [taskClosedBy?.displayName]
    : [taskDue && t('chat.task.due', { date: formatDate(taskDue) }), assigneeName];
  const color = isOwn ? 'onPrimary' : STATUS_TONES[status];

  return (
    <View style={styles.line}>
      <Icon name="task" size={16} color={color} isFilled={isDone} />
      <Text variant="label" color={color} style={styles.text}>
        {joinParts(t(`chat.task.${status}`), ...details)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xxs },
  text: { flexShrink: 1 },
});
