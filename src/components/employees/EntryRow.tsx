import { useTranslation } from 'react-i18next';

import type { PayrollEntryDetails } from '@/generated';
import { formatFullDate, formatMoney, joinParts } from '@/i18n/format';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

interface EntryRowProps {
  entry: PayrollEntryDetails;
  note?: string | false;
  onPress?: () => void;
}

export function EntryRow({ entry, note, onPress }: EntryRowProps) {
  const { t } = useTranslation();
  return (
    <Row
      title={t(`employees.paymentTypes.${entry.paymentType}`)}
      subtitle={joinParts(formatFullDate(entry.paidOn), note)}
      onPress={onPress}
      trailing={
        <>
          <Text variant="row">{formatMoney(entry.grossKopecks)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('employees.income.tax', { taxKopecks: entry.taxKopecks })}
          </Text>
        </>
      }
    />
  );
}
