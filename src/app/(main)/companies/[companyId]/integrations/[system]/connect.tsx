import { Redirect } from 'expo-router';

import { PermissionGate } from '@/components/common/PermissionGate';
import { ErpForm, WarehouseForm } from '@/components/integrations/ConnectionForms';
import { useRouteSystem } from '@/components/integrations/systems';

export default function ConnectIntegrationScreen() {
  const system = useRouteSystem();
  if (!system) return <Redirect href="/" />;
  return <PermissionGate permission="owner">{system === 'erp_b' ? <ErpForm /> : <WarehouseForm />}</PermissionGate>;
}
