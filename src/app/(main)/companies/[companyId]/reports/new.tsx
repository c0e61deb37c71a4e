import { useLocalSearchParams } from 'expo-router';

import { PermissionGate } from '@/components/common/PermissionGate';
import { ReportForm } from '@/components/reports/ReportForm';

export default function NewReportScreen() {
  const { form, period } = useLocalSearchParams<{ form?: string; period?: string }>();
  return (
    <PermissionGate permission="team">
      <ReportForm initialForm={form} initialPeriod={period} />
    </PermissionGate>
  );
}
