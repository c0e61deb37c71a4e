import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPermission } from '@/domain/permissions';
import type { BankPaymentResponse, PaymentFinding } from '@/generated';
import { useBankPayments, useDismissFindings } from '@/state/bankStatements';
import { useCurrentCompany } from '@/state/companies';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useSheet } from '@/ui/useSheet';

import { BankPaymentRow } from './BankPaymentRow';
import { BankPaymentSheet } from './BankPaymentSheet';
import { FindingList } from './FindingList';

/** Debits that differ from what the owner approved. The owner dismisses those that are fine. */
export function UnexpectedPayments({ finding }: { finding: PaymentFinding }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const query = useBankPayments(company.id, finding);
  const dismissal = useDismissFindings(company.id);
  const paymentSheet = useSheet();
  const dismissalSheet = useSheet();
  const [selectedPayment, setSelectedPayment] = useState<BankPaymentResponse | null>(null);
  const isOwner = hasPermission(company, 'owner');
  const paymentIds = query.data?.map(({ id }) => id) ?? [];
  const dismissalLabel = t('statements.dismissal.all', { count: paymentIds.length });

  const openPayment = (payment: BankPaymentResponse) => {
    setSelectedPayment(payment);
    paymentSheet.open();
  };

  return (
    <>
      <FindingList
        finding={finding}
        query={query}
        renderItem={(payment) => <BankPaymentRow payment={payment} hasChevron onPress={() => openPayment(payment)} />}
      />
      {isOwner && paymentIds.length > 1 && (
        <ActionBar>
          <Button
            variant="secondary"
            label={dismissalLabel}
            isLoading={dismissal.isPending}
            onPress={dismissalSheet.open}
          />
        </ActionBar>
      )}
      {selectedPayment && (
        <BankPaymentSheet
          sheet={paymentSheet}
          payment={selectedPayment}
          onDismiss={isOwner ? () => dismissal.mutate([selectedPayment.id]) : undefined}
        />
      )}
      <ConfirmSheet
        sheet={dismissalSheet}
        title={t('statements.dismissal.title')}
        subtitle={t('statements.dismissal.hint')}
        confirmLabel={t('statements.dismissal.confirm')}
        onConfirm={() => dismissal.mutate(paymentIds)}
      />
    </>
  );
}
