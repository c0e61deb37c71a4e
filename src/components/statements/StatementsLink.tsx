import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n/format';
import { useReconciliation } from '@/state/bankStatements';
import { CountBadge } from '@/ui/Badge';
import { RowCard } from '@/ui/Card';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';

import { getStatementsPath } from './findings';

/** Leads to the statements, with the number of debits that differ from what the owner approved. */
export function StatementsLink({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const { data } = useReconciliation(companyId);
  const findingCount = data ? data.otherDetails.count + data.paidTwice.count + data.unapproved.count : 0;
  return (
    <RowCard>
      <Row
        leading={<IconBox icon="reconciliation" tone="violet" />}
        title={t('statements.title')}
        subtitle={
          data?.checkedUntil
            ? t('statements.checkedUntil', { date: formatDate(data.checkedUntil) })
            : t('statements.linkHint')
        }
        trailing={<CountBadge count={findingCount} background="alertFill" />}
        hasChevron
        onPress={() => router.push(getStatementsPath(companyId))}
      />
    </RowCard>
  );
}
