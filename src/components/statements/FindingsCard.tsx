import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { formatMoney, joinParts } from '@/i18n/format';
import { useReconciliation } from '@/state/bankStatements';
import { RowCard } from '@/ui/Card';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { CardSkeleton } from '@/ui/ScreenSkeletons';

import { FINDINGS, getStatementsPath } from './findings';

export function FindingsCard({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useReconciliation(companyId)} skeleton={<CardSkeleton />}>
      {(totals) => {
        const findings = FINDINGS.filter(({ totalName }) => totals[totalName].count > 0);
        return (
          <RowCard title={t('statements.reconciliation')}>
            {findings.map(({ finding, totalName, icon, tone }) => (
              <Row
                key={finding}
                leading={<IconBox icon={icon} tone={tone} />}
                title={t(`statements.findings.${finding}.title`)}
                subtitle={joinParts(
                  t('statements.payments', { count: totals[totalName].count }),
                  formatMoney(totals[totalName].totalKopecks),
                )}
                hasChevron
                onPress={() => router.push(`${getStatementsPath(companyId)}/${finding}`)}
              />
            ))}
            {findings.length === 0 && (
              <Row
                leading={<IconBox icon="approvals" tone="success" />}
                title={t('statements.allMatched')}
                subtitle={t('statements.allMatchedHint')}
              />
            )}
          </RowCard>
        );
      }}
    </QueryView>
  );
}
