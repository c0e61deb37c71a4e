import { PermissionGate } from '@/components/common/PermissionGate';
import { DemandForm } from '@/components/demands/DemandForm';

export default function NewDemandScreen() {
  return (
    <PermissionGate permission="team">
      <DemandForm />
    </PermissionGate>
  );
}
