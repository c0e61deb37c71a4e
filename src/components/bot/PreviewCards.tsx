import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BotJobPreview, BotJobType, StatementLine } from '@/generated';
import { formatDate, formatDayAndMonth, formatFullDate, formatMoney, joinParts } from '@/i18n/format';
import { Amount } from '@/ui/Amount';
import { Card, Divider, RowCard } from '@/ui/Card';
import { FigureLine } from '@/ui/FigureLine';
import { FigureRow } from '@/ui/FigureRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function PreviewCards({ type, preview }: { type: BotJobType; preview: BotJobPreview }) {
  const { t } = useTranslation();
  const { paidDayCount, holidays, amounts, fundKopecks, payBy, lines } = preview;
  const holidayList = holidays.map((date) => formatDayAndMonth(date)).join(', ');
  const netLabel = t(type === 'ndfl2' ? 'bot.preview.received' : 'bot.preview.net');
  const isReprint = lines.length > 0 && lines.every((line) => line.isRecorded);
  if (!amounts && paidDayCount === null) return null;
  return (
    <>
      <Card style={styles.card}>
        {amounts && (
          <>
            <View>
              <Text color="textSecondary">{isReprint ? t('bot.preview.allRecorded') : netLabel}</Text>
              <Amount kopecks={amounts.netKopecks} />
            </View>
            <Divider />
            <FigureLine
              label={t(type === 'sick' ? 'bot.preview.employerGross' : 'bot.preview.gross')}
              value={formatMoney(amounts.grossKopecks)}
            />
            <FigureLine label={t('bot.preview.tax')} value={formatMoney(amounts.taxKopecks)} />
          </>
        )}
        {payBy && type !== 'payments' && <FigureLine label={t('bot.preview.payBy')} value={formatFullDate(payBy)} />}
        {paidDayCount !== null && (
          <FigureLine
            label={t('bot.preview.paidDays')}
            value={String(paidDayCount)}
            note={holidayList && t('bot.preview.holidays', { dates: holidayList })}
          />
        )}
        {fundKopecks ? (
          <FigureLine label={t('bot.preview.fund')} value={formatMoney(fundKopecks)} note={t('bot.preview.fundHint')} />
        ) : null}
      </Card>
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
    <FigureRow
      title={line.employeeName}
      subtitle={joinParts(paidDays, formatDate(line.paidOn), line.isRecorded && t('bot.preview.recorded'))}
      figure={formatMoney(line.netKopecks)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
