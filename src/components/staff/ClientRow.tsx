import dayjs from 'dayjs';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '@/domain/names';
import { getChatPath } from '@/domain/paths';
import { hasPermission } from '@/domain/permissions';
import type { CompanyListItem } from '@/generated';
import { i18n, translateCode } from '@/i18n';
import { formatDay, formatTime, joinParts } from '@/i18n/format';
import { useSession } from '@/state/session';
import { Avatar } from '@/ui/Avatar';
import { Badge, CountBadge } from '@/ui/Badge';
import { BadgeRow } from '@/ui/BadgeRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { WaitingBadge } from './WaitingBadge';

export function ClientRow({ company }: { company: CompanyListItem }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const needsTeam = company.state === 'pending' && hasPermission(company, 'manager');
  const activityTime = company.lastMessage?.createdAt ?? company.createdAt;

  return (
    <Touchable
      style={styles.row}
      onPress={() => router.push(needsTeam ? `/companies/${company.id}/manage` : getChatPath(company.id))}
    >
      <Avatar name={company.name} />
      <View style={styles.texts}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="row" numberOfLines={2}>
              {company.name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {getPreview(company, user.id)}
            </Text>
          </View>
          <View style={styles.status}>
            <Text variant="caption" color="textSecondary">
              {dayjs().isSame(activityTime, 'day') ? formatTime(activityTime) : formatDay(activityTime)}
            </Text>
            <CountBadge count={company.unreadCount} />
          </View>
        </View>
        <BadgeRow>
          {needsTeam && <Badge tone="violet" label={t('staff.clients.needsTeam')} />}
          {company.state === 'suspended' && <Badge label={t('staff.clients.suspended')} />}
          {company.waitingSince && <WaitingBadge since={company.waitingSince} />}
          {company.hasOpenDemand && <Badge label={t('staff.clients.demand')} />}
          {company.openTaskCount > 0 && (
            <Badge tone="info" label={t('staff.clients.tasks', { count: company.openTaskCount })} />
          )}
        </BadgeRow>
      </View>
    </Touchable>
  );
}

function getPreview({ lastMessage: message, legalForm, employeeCount }: CompanyListItem, userId: string): string {
  if (!message) {
    return joinParts(
      i18n.t(`common.legalForms.${legalForm}`),
      i18n.t('staff.clients.employees', { count: employeeCount }),
    );
  }
  if (message.systemCode) return translateCode('system', message.systemCode, message.systemValues);
  const otherAuthor = message.author ? getFirstName(message.author.displayName) : i18n.t('staff.clients.bot');
  const author = message.authorId === userId ? i18n.t('staff.clients.you') : otherAuthor;
  return `${author}: ${message.body || i18n.t('staff.clients.document')}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: spacing.xxs },
  summary: { flexDirection: 'row', gap: spacing.sm },
  status: { alignItems: 'flex-end', gap: spacing.xxs },
});
