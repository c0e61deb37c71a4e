import { useTranslation } from 'react-i18next';

import { PaymentRow } from '@/components/orders/PaymentRow';
import { formatAccount } from '@/domain/bankDetails';
import type { BankPaymentResponse } from '@/generated';
import { formatDate, joinParts } from '@/i18n/format';
import type { RowProps } from '@/ui/Row';

interface BankPaymentRowProps extends Omit<RowProps, 'title'> {
  payment: BankPaymentResponse;
}

export function BankPaymentRow({ payment, ...rowProps }: BankPaymentRowProps) {
  const { t } = useTranslation();
  return (
    <PaymentRow
      {...rowProps}
      title={payment.payee || formatAccount(payment.payeeAccount) || t('statements.unknownPayee')}
      caption={joinParts(formatDate(payment.paidOn), payment.purpose)}
      amountKopecks={payment.amountKopecks}
    />
  );
}
