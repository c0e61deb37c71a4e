import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listTeamMembers } from '@/domain/memberships';
import { getFirstName } from '@/domain/names';
import { hasPermission } from '@/domain/permissions';
import type { MembershipResponse } from '@/generated';
import { getErrorText } from '@/i18n/errors';
import { useCurrentCompany } from '@/state/companies';
import { useMemberships } from '@/state/memberships';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SkeletonBlock } from '@/ui/ListSkeleton';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { useSheet } from '@/ui/useSheet';

import { UserAvatar } from '../common/UserAvatar';
import { ContactSheet } from './ContactSheet';
import { describeMemberRole, formatMemberRole } from './memberRoles';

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
  if (!memberships) return <SkeletonBlock width="100%" height={104} />;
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

function TeamMemberTile({ member }: { member: MembershipResponse }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isNarrow = useIsNarrow();
  const { user, role, isSubstitute } = member;
  return (
    <View style={{ width: isNarrow ? '50%' : '25%' }}>
      <Touchable
        aria-label={`${user.displayName}, ${formatMemberRole(member)}`}
        onPress={sheet.open}
        style={styles.tile}
      >
        <UserAvatar user={user} role={role} size={56} />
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
