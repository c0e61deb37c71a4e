import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { formatCounterpartyDetails, listDetailSections } from '@/components/company/detailSections';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { HeaderButton } from '@/ui/Header';
import { DetailRow } from '@/ui/Row';
import { ScrollContent } from '@/ui/ScrollContent';
import { copyText } from '@/ui/systemActions';

export default function CompanyDetailsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const copyDetails = () => copyText(formatCounterpartyDetails(company), t('company.details.copied'));

  return (
    <Screen
      title={t('company.details.title')}
      subtitle={company.name}
      actions={<HeaderButton icon="copy" label={t('company.details.copy')} onPress={copyDetails} />}
    >
      <ScrollContent>
        {listDetailSections(company).map(({ title, details }) => (
          <RowCard key={title} title={title}>
            {details.map(({ label, value }) => (
              <DetailRow key={label} label={label} value={value ?? t('profile.notSet')} />
            ))}
          </RowCard>
        ))}
      </ScrollContent>
      {(hasPermission(company, 'owner') || hasPermission(company, 'manager')) && (
        <ActionBar>
          <Button
            icon="edit"
            label={t('company.details.edit')}
            onPress={() => router.push(`/companies/${company.id}/details/edit`)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
