import { useTranslation } from 'react-i18next';

import type { BankStatementResponse } from '@/generated';
import { formatDate, formatMoney } from '@/i18n/format';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function formatStatementPeriod({ dateFrom, dateTo }: BankStatementResponse): string {
  return dateFrom === dateTo ? formatDate(dateTo) : `${formatDate(dateFrom)} – ${formatDate(dateTo)}`;
}

export function StatementRow({ statement }: { statement: BankStatementResponse }) {
  const { t } = useTranslation();
  return (
    <Row
      title={formatStatementPeriod(statement)}
      subtitle={t('statements.transactions', { count: statement.documentCount })}
      trailing={
        <>
          <Text variant="strong">{formatMoney(-statement.debitTotalKopecks)}</Text>
          {statement.creditTotalKopecks > 0 && (
            <Text variant="caption" color="success">{`+${formatMoney(statement.creditTotalKopecks)}`}</Text>
          )}
        </>
      }
    />
  );
}
