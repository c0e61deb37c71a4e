import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { FINDINGS, getStatementsPath } from '@/components/statements/findings';
import { UndocumentedPayments } from '@/components/statements/UndocumentedPayments';
import { UnexpectedPayments } from '@/components/statements/UnexpectedPayments';
import { UnpaidOrders } from '@/components/statements/UnpaidOrders';
import { useCurrentCompany } from '@/state/companies';

export default function FindingScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const params = useLocalSearchParams<{ finding: string }>();
  const finding = FINDINGS.find((entry) => entry.finding === params.finding)?.finding;
  if (!finding) return <Redirect href={getStatementsPath(company.id)} />;
  return (
    <Screen title={t(`statements.findings.${finding}.title`)} subtitle={company.name}>
      {finding === 'unpaid' && <UnpaidOrders />}
      {finding === 'missing_document' && <UndocumentedPayments />}
      {finding !== 'unpaid' && finding !== 'missing_document' && <UnexpectedPayments finding={finding} />}
    </Screen>
  );
}
