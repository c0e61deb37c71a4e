import { useTranslation } from 'react-i18next';

import { FileRow } from '@/components/files/FileRow';
import { formatAccount } from '@/domain/bankDetails';
import type { OrderDetails } from '@/generated';
import { formatDayAndTime, formatFullDate, joinParts } from '@/i18n/format';
import { RowCard } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { DetailRow } from '@/ui/Row';
import { copyText } from '@/ui/systemActions';

export function OrderFacts({ order }: { order: OrderDetails }) {
  const { t } = useTranslation();
  const { bankAccount, decider, paidAt, source } = order;
  return (
    <RowCard>
      <DetailRow label={t('orders.fields.purpose')} value={order.purpose} />
      {source && <FileRow media={source} />}
      {bankAccount ? (
        <DetailRow
          label={t('orders.fields.bankAccount')}
          value={formatAccount(bankAccount)}
          trailing={
            <IconButton
              icon="copy"
              label={t('orders.copyAccount')}
              onPress={() => copyText(bankAccount, t('orders.accountCopied'))}
            />
          }
        />
      ) : null}
      {bankAccount ? (
        <DetailRow
          label={t('orders.fields.bankName')}
          value={`${order.bankName}\n${t('orders.fields.bankBik')} ${order.bankBik}`}
        />
      ) : null}
      {order.state !== 'awaiting' && !paidAt && (
        <DetailRow label={t('orders.fields.dueDate')} value={formatFullDate(order.dueDate)} />
      )}
      <DetailRow
        label={t('orders.preparedBy')}
        value={joinParts(order.author.displayName, formatDayAndTime(order.createdAt))}
      />
      {decider && (
        <DetailRow
          label={t(order.state === 'approved' ? 'orders.approvedBy' : 'orders.rejectedBy')}
          value={joinParts(decider.displayName, formatDayAndTime(order.stateChangedAt))}
        />
      )}
      {paidAt ? <DetailRow label={t('orders.debitedOn')} value={formatFullDate(paidAt)} /> : null}
    </RowCard>
  );
}
