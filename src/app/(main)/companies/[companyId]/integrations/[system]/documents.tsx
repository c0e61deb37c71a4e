import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/common/PermissionGate';
import { Screen } from '@/components/common/Screen';
import { SyncedDocumentList } from '@/components/integrations/SyncedDocumentList';
import { useRouteSystem } from '@/components/integrations/systems';
import { joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';

export default function SyncedDocumentsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const system = useRouteSystem();
  if (!system) return <Redirect href="/" />;
  return (
    <PermissionGate permission="confidential">
      <Screen
        title={t('integrations.documents.title')}
        subtitle={joinParts(t(`integrations.systems.${system}`), company.name)}
      >
        <SyncedDocumentList system={system} />
      </Screen>
    </PermissionGate>
  );
}
