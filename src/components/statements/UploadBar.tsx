import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileSourceSheet } from '@/components/files/FileSourceSheet';
import { useFilePicker } from '@/components/files/useFilePicker';
import { getErrorText } from '@/i18n/errors';
import { formatInteger, formatMoney, formatPeriod } from '@/i18n/format';
import { useIsOnline } from '@/net/connectivity';
import { useUploadStatement } from '@/state/bankStatements';
import { ActionBar } from '@/ui/ActionBar';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { playErrorHaptic } from '@/ui/feedback';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useSheet } from '@/ui/useSheet';

/** Uploads a statement and shows what it held, or why it was refused. */
export function UploadBar({ companyId }: { companyId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const { mutate, data: statement, error, isPending } = useUploadStatement(companyId);
  const picker = useFilePicker({
    accept: 'any',
    maxCount: 1,
    onPick: ([file]) => file && mutate(file, { onSuccess: sheet.open, onError: playErrorHaptic }),
  });

  return (
    <>
      <ActionBar>
        {error && <Banner tone="error" text={getErrorText(error)} />}
        <Button
          icon="add"
          label={t('statements.upload')}
          isLoading={isPending || picker.isPreparing}
          disabled={!isOnline}
          onPress={picker.open}
        />
      </ActionBar>
      <FileSourceSheet picker={picker} />
      <Sheet sheet={sheet} title={t('statements.result.title')} subtitle={statement && formatPeriod(statement)}>
        {statement && (
          <View>
            <Row title={t('statements.result.transactions')} value={formatInteger(statement.documentCount)} />
            <Row title={t('statements.result.debited')} value={formatMoney(statement.debitTotalKopecks)} />
            <Row title={t('statements.result.credited')} value={formatMoney(statement.creditTotalKopecks)} />
            <Row title={t('statements.result.newPayments')} value={formatInteger(statement.newPaymentCount)} />
            <Row title={t('statements.result.paidOrders')} value={formatInteger(statement.paidOrderCount)} />
          </View>
        )}
        <Button label={t('common.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
