import { useTranslation } from 'react-i18next';

import type { BotJobPreview, BotJobType, StatementLine } from '@/generated';
import { formatDate, formatFullDate, formatMoment, formatMoney, joinParts } from '@/i18n/format';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function PreviewCards({ type, preview }: { type: BotJobType; preview: BotJobPreview }) {
  const { t } = useTranslation();
  const { paidDayCount, holidays, amounts, fundKopecks, payBy, lines } = preview;
  if (!amounts && paidDayCount === null) return null;
  return (
    <>
      <RowCard title={t('bot.preview.title')}>
        {paidDayCount !== null && <Row title={t('bot.preview.paidDays')} value={paidDayCount} />}
        {holidays.length > 0 && (
          <Row
            title={t('bot.preview.holidays')}
            value={holidays.map((date) => formatMoment(date, 'D MMM')).join(', ')}
          />
        )}
        {amounts && (
          <Row
            title={t(type === 'sick' ? 'bot.preview.employerGross' : 'bot.preview.gross')}
            value={formatMoney(amounts.grossKopecks)}
          />
        )}
        {amounts && <Row title={t('bot.preview.tax')} value={formatMoney(amounts.taxKopecks)} />}
        {amounts && (
          <Row
            title={t(type === 'ndfl2' ? 'bot.preview.received' : 'bot.preview.net')}
            trailing={<Text variant="section">{formatMoney(amounts.netKopecks)}</Text>}
          />
        )}
        {payBy && type !== 'payments' && <Row title={t('bot.preview.payBy')} value={formatFullDate(payBy)} />}
        {fundKopecks ? (
          <Row title={t('bot.preview.fund')} subtitle={t('bot.preview.fundHint')} value={formatMoney(fundKopecks)} />
        ) : null}
      </RowCard>
      {lines.length > 0 && (
        <RowCard title={t('bot.preview.lines')}>
          {lines.map((line, index) => (
            <StatementLineRow key={index} line={line} />
          ))}
        </RowCard>
      )}
    </>
  );
}

function StatementLineRow({ line }: { line: StatementLine }) {
  const { t } = useTranslation();
  const paidDays = line.paidDayCount !== null && t('employees.dayCount', { count: line.paidDayCount });
  return (
    <Row
      title={line.employeeName}
      subtitle={joinParts(paidDays, formatDate(line.paidOn), line.isRecorded && t('bot.preview.recorded'))}
      trailing={<Text variant="row">{formatMoney(line.netKopecks)}</Text>}
    />
  );
}
