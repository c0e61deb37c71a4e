import { EmployeeForm } from '@/components/employees/EmployeeForm';
import { EmployeeLoader } from '@/components/employees/EmployeeLoader';

export default function EditEmployeeScreen() {
  return <EmployeeLoader Content={EmployeeForm} />;
}
