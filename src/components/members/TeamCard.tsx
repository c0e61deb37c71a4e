import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listTeamMembers, TEAM_ROLES } from '@/domain/memberships';
import { getFirstName } from '@/domain/names';
import { hasPermission } from '@/domain/permissions';
import type { MembershipResponse } from '@/generated';
import { getErrorText } from '@/i18n/errors';
import { useCurrentCompany } from '@/state/companies';
import { useMemberships } from '@/state/memberships';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { useSheet } from '@/ui/useSheet';

import { UserAvatar } from '../common/UserAvatar';
import { ContactSheet } from './ContactSheet';
import { describeMemberRole, formatMemberRole } from './memberRoles';

const AVATAR_SIZE = 56;

export function TeamCard() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  return (
    <Card title={t(hasPermission(company, 'team') ? 'members.team.title' : 'members.team.yours')} style={styles.card}>
      <TeamGrid companyId={company.id} />
    </Card>
  );
}

function TeamGrid({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const { data: memberships, error, refetch } = useMemberships(companyId);
  if (!memberships && error) {
    return (
      <>
        <Text color="textSecondary">{getErrorText(error)}</Text>
        <Button variant="secondary" label={t('common.retry')} onPress={() => void refetch()} />
      </>
    );
  }
  if (!memberships) return <TeamSkeleton />;
  const team = listTeamMembers(memberships);
  if (team.length === 0) return <Text color="textSecondary">{t('members.team.empty')}</Text>;
  return (
    <View style={styles.grid}>
      {team.map((member) => (
        <TeamMemberTile key={member.id} member={member} />
      ))}
    </View>
  );
}

function useTileWidth() {
  return useIsNarrow() ? '50%' : '25%';
}

function TeamSkeleton() {
  const width = useTileWidth();
  return (
    <Skeleton style={styles.grid}>
      {TEAM_ROLES.map((role) => (
        <View key={role} style={[styles.tile, { width, gap: spacing.sm }]}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} shape="pill" />
          <SkeletonBlock width={48} height={14} />
          <SkeletonBlock width={64} height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

function TeamMemberTile({ member }: { member: MembershipResponse }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const width = useTileWidth();
  const { user, role, isSubstitute } = member;
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={`${user.displayName}, ${formatMemberRole(member)}`}
        onPress={sheet.open}
        style={styles.tile}
      >
        <UserAvatar user={user} role={role} size={AVATAR_SIZE} />
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {getFirstName(user.displayName)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t(isSubstitute ? 'members.team.substitute' : `common.roles.${role}`)}
        </Text>
      </Touchable>
      <ContactSheet sheet={sheet} user={user} subtitle={describeMemberRole(member)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.sm },
  tile: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.control },
  name: { maxWidth: '90%', marginTop: spacing.sm },
});
