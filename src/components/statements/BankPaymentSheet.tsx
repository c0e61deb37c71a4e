import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAccount } from '@/domain/bankDetails';
import { getOrderPath } from '@/domain/paths';
import type { BankPaymentResponse } from '@/generated';
import { formatMoney, joinParts } from '@/i18n/format';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DetailRow } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import type { SheetController } from '@/ui/useSheet';

interface BankPaymentSheetProps {
  sheet: SheetController;
  payment: BankPaymentResponse;
  onDismiss?: () => void;
}

export function BankPaymentSheet({ sheet, payment, onDismiss }: BankPaymentSheetProps) {
  const { t } = useTranslation();
  const { order } = payment;
  const formatPayee = (name: string, inn: string) =>
    joinParts(name, inn && `${t('orders.fields.payeeInn')}\u00A0${inn}`);
  const details = {
    [t('orders.form.payee')]: formatPayee(payment.payee, payment.payeeInn),
    [t('orders.fields.bankAccount')]: formatAccount(payment.payeeAccount),
    [t('orders.fields.purpose')]: payment.purpose,
  };
  const approvedValues =
    order &&
    payment.status === 'other_details' &&
    joinParts(
      order.amountKopecks !== payment.amountKopecks && formatMoney(order.amountKopecks),
      order.payeeInn !== payment.payeeInn && formatPayee(order.payee, order.payeeInn),
      order.bankAccount &&
        order.bankAccount !== payment.payeeAccount &&
        t('statements.account', { account: formatAccount(order.bankAccount) }),
    );

  return (
    <Sheet
      sheet={sheet}
      title={formatMoney(payment.amountKopecks)}
      subtitle={t('statements.debitedOn', { date: payment.paidOn })}
    >
      <View>
        {Object.entries(details).map(([label, value]) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </View>
      {approvedValues ? <Banner tone="warning" title={t('statements.approvedValues')} text={approvedValues} /> : null}
      {order && (
        <Button
          variant="secondary"
          label={t('orders.title', { number: order.number })}
          onPress={() => sheet.closeThen(() => router.push(getOrderPath(order)))}
        />
      )}
      {onDismiss && (
        <Button icon="check" label={t('statements.dismissal.one')} onPress={() => sheet.closeThen(onDismiss)} />
      )}
    </Sheet>
  );
}
