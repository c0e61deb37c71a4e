import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_REASON_LENGTH } from '@/domain/orders';
import type { OrderResponse } from '@/generated';
import { i18n } from '@/i18n';
import { formatMoney, joinParts } from '@/i18n/format';
import { useRejectOrder } from '@/state/orders';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { showSuccess } from '@/ui/feedback';
import { buildOptionalTextSchema } from '@/ui/form/schemas';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { Sheet } from '@/ui/Sheet';
import type { SheetController } from '@/ui/useSheet';

const COMMON_REASONS = ['alreadyPaid', 'wrongAmount', 'wrongDetails', 'notNow'] as const;

const schema = z.object({
  reason: buildOptionalTextSchema(MAX_REASON_LENGTH).min(1, { error: () => i18n.t('orders.rejection.reasonRequired') }),
});

export function RejectSheet({ sheet, order }: { sheet: SheetController; order: OrderResponse }) {
  const { t } = useTranslation();
  const rejection = useRejectOrder(order);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reason: '' } });
  const rejectOrder = async ({ reason }: z.output<typeof schema>) => {
    await rejection.mutateAsync(reason);
    sheet.closeThen(() => showSuccess(t('orders.rejection.done')));
  };

  return (
    <Sheet
      sheet={sheet}
      title={t('orders.rejection.title')}
      subtitle={joinParts(order.payee, formatMoney(order.amountKopecks))}
    >
      <ChipGroup>
        {COMMON_REASONS.map((name) => t(`orders.rejection.reasons.${name}`)).map((reason) => (
          <Chip key={reason} label={reason} onPress={() => form.setValue('reason', reason, { shouldValidate: true })} />
        ))}
      </ChipGroup>
      <TextField form={form} name="reason" label={t('orders.rejection.reason')} multiline />
      <SubmitButton form={form} onSubmit={rejectOrder} variant="destructive" label={t('orders.rejection.confirm')} />
    </Sheet>
  );
}
