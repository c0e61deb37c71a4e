import { PermissionGate } from '@/components/common/PermissionGate';
import { EmployeeForm } from '@/components/employees/EmployeeForm';

export default function NewEmployeeScreen() {
  return (
    <PermissionGate permission="confidential">
      <EmployeeForm />
    </PermissionGate>
  );
}
