import { useTranslation } from 'react-i18next';

import { formatAccount } from '@/domain/bankDetails';
import type { OrderPreset, PayeeResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useLoadSingleTaxPreset, usePayees } from '@/state/orders';
import { Chip, ChipRow } from '@/ui/Chip';
import { Row } from '@/ui/Row';
import { useSheet } from '@/ui/useSheet';

import { fillValues, getPayeeValues, type OrderFormState } from './orderSchema';
import { SearchResults, SearchSheet } from './SearchSheet';

/** Fills in the payee and the bank details from an approved order or from the single tax payment's preset. */
export function PayeeShortcuts({ form, isSingleTaxPayment }: { form: OrderFormState; isSingleTaxPayment: boolean }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const presetRequest = useLoadSingleTaxPreset();

  const applyPayee = (payee?: PayeeResponse) => {
    sheet.close();
    fillValues(form, {
      ...getPayeeValues(payee),
      isSingleTaxPayment: false,
      ...(isSingleTaxPayment && { purpose: '' }),
    });
  };
  const applyPreset = (preset: OrderPreset) =>
    fillValues(form, { ...getPayeeValues(preset), purpose: preset.purpose, isSingleTaxPayment: true });

  return (
    <>
      <ChipRow>
        <Chip icon="company" label={t('orders.form.earlierPayees')} onPress={sheet.open} />
        <Chip
          role="checkbox"
          icon="tax"
          label={t('orders.form.singleTax')}
          isSelected={isSingleTaxPayment}
          disabled={presetRequest.isPending}
          onPress={() =>
            isSingleTaxPayment ? applyPayee() : presetRequest.mutate(undefined, { onSuccess: applyPreset })
          }
        />
      </ChipRow>
      <SearchSheet
        sheet={sheet}
        title={t('orders.form.earlierPayees')}
        placeholder={t('orders.form.searchPayees')}
        renderResults={(searchQuery) => <PayeeResults searchQuery={searchQuery} onSelect={applyPayee} />}
      />
    </>
  );
}

function PayeeResults({ searchQuery, onSelect }: { searchQuery: string; onSelect: (payee: PayeeResponse) => void }) {
  const { t } = useTranslation();
  return (
    <SearchResults
      query={usePayees(useCurrentCompany().id, searchQuery)}
      emptyText={t(searchQuery ? 'common.noResults' : 'orders.form.noPayees')}
      renderItem={(payee) => (
        <Row
          key={payee.payeeInn}
          title={payee.payee}
          subtitle={joinParts(
            `${t('orders.fields.payeeInn')} ${payee.payeeInn}`,
            payee.bankAccount && formatAccount(payee.bankAccount),
          )}
          onPress={() => onSelect(payee)}
        />
      )}
    />
  );
}
