import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatIdentifier } from '@/domain/identifiers';
import { findRoleHolder } from '@/domain/memberships';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useMemberships } from '@/state/memberships';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { callPhone, composeEmail } from '@/ui/systemActions';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

/** Replaces the composer while the company is not active. */
export function ReadOnlyBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  const company = useCurrentCompany();
  const isTeam = hasPermission(company, 'team');
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      {company.state === 'pending' ? (
        <Banner text={t('common.errors.company_pending')} />
      ) : (
        <Banner
          tone="warning"
          title={t('chat.readOnly.suspended')}
          text={t(isTeam ? 'chat.readOnly.suspendedStaffHint' : 'chat.readOnly.suspendedClientHint')}
        >
          {!isTeam && <ManagerContacts companyId={company.id} />}
        </Banner>
      )}
    </View>
  );
}

function ManagerContacts({ companyId }: { companyId: string }) {
  const { data: memberships } = useMemberships(companyId);
  const manager = findRoleHolder(memberships ?? [], 'manager')?.user;
  if (!manager) return null;
  const { phone, email } = manager;
  return (
    <>
      <Text variant="row">{manager.displayName}</Text>
      <ChipGroup>
        {phone && <Chip label={formatIdentifier(phone)} onPress={() => callPhone(phone)} />}
        {email && <Chip label={email} onPress={() => composeEmail(email)} />}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md },
});
