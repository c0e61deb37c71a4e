import { useTranslation } from 'react-i18next';

import type { PayrollImportResponse } from '@/generated';
import { translateCode } from '@/i18n';
import { formatMonth } from '@/i18n/format';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/CardList';
import { Row } from '@/ui/Row';

import { EntryRow } from './EntryRow';

/** The payments that a workbook would add, or every error in it. */
export function ImportPreview({ result: { rows, errors } }: { result: PayrollImportResponse }) {
  const { t } = useTranslation();
  if (errors.length > 0) {
    return (
      <CardList
        header={<Banner tone="error" text={t('employees.import.errorsHint')} />}
        items={errors.map((error, index) => ({ ...error, id: String(index) }))}
        renderItem={({ rowNumber, code, values }) => (
          <Row title={t('employees.import.row', { rowNumber })} subtitle={translateCode('errors', code, values)} />
        )}
      />
    );
  }
  const hasBonus = rows.some(({ entry }) => entry.paymentType === 'bonus');
  const items = rows.map((row) => ({ ...row, id: String(row.rowNumber) }));
  return (
    <CardList
      header={hasBonus && <Banner text={t('employees.import.bonusHint')} />}
      items={items.sort((first, second) => first.entry.accrualMonth.localeCompare(second.entry.accrualMonth))}
      getSectionTitle={({ entry }) => formatMonth(entry.accrualMonth)}
      renderItem={({ entry, isReplacement }) => (
        <EntryRow entry={entry} note={isReplacement && t('employees.import.replaces')} />
      )}
    />
  );
}
