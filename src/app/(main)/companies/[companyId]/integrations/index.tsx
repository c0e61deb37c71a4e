import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { IntegrationCard } from '@/components/integrations/IntegrationCard';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useIntegrations } from '@/state/integrations';
import { Banner } from '@/ui/Banner';
import { ScrollContent } from '@/ui/ScrollContent';

export default function IntegrationsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const query = useIntegrations(company.id);
  return (
    <Screen title={t('integrations.title')} subtitle={company.name}>
      <QueryView query={query}>
        {(integrations) => (
          <ScrollContent onRefresh={query.refetch}>
            {company.state !== 'active' && <Banner tone="warning" text={t(`common.errors.company_${company.state}`)} />}
            {integrations.map((integration) => (
              <IntegrationCard key={integration.system} integration={integration} />
            ))}
            <Banner text={t(hasPermission(company, 'owner') ? 'integrations.ownerHint' : 'integrations.teamHint')} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
