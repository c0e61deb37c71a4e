import { useTranslation } from 'react-i18next';

import type { BankStatementResponse } from '@/generated';
import { formatMoney, formatPeriod } from '@/i18n/format';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function StatementRow({ statement }: { statement: BankStatementResponse }) {
  const { t } = useTranslation();
  return (
    <Row
      title={formatPeriod(statement)}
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
