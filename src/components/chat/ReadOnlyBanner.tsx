import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { formatIdentifier } from '@/domain/identifiers';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useMemberships } from '@/state/memberships';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { showError } from '@/ui/feedback';
import { Text } from '@/ui/Text';
import { spacing, useColors } from '@/ui/theme';

/** Takes the composer's place while the company is not active. */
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
  const manager = memberships?.find(({ role, isSubstitute }) => role === 'manager' && !isSubstitute)?.user;
  if (!manager) return null;
  const openUrl = (url: string) => void Linking.openURL(url).catch(showError);
  return (
    <>
      <Text variant="row">{manager.displayName}</Text>
      <View style={styles.contacts}>
        {manager.phone && (
          <Chip label={formatIdentifier(manager.phone)} onPress={() => openUrl(`tel:${manager.phone}`)} />
        )}
        {manager.email && <Chip label={manager.email} onPress={() => openUrl(`mailto:${manager.email}`)} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md },
  contacts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
