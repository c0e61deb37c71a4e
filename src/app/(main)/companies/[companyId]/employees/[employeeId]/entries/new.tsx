import { EmployeeLoader } from '@/components/employees/EmployeeLoader';
import { EntryForm } from '@/components/employees/EntryForm';

export default function NewEntryScreen() {
  return <EmployeeLoader Content={EntryForm} />;
}
