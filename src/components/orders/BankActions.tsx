import { useTranslation } from 'react-i18next';

import type { OrderResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { type SharedDownload, useShareDownload } from '@/state/sharing';
import { RowCard } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { Spinner } from '@/ui/Spinner';
import { useSheet } from '@/ui/useSheet';

import { QrSheet } from './QrSheet';

/** The ways to take an approved order to the bank. A paid order keeps only its PDF. */
export function BankActions({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const share = useShareDownload();
  const qrSheet = useSheet();
  const title = t('orders.title', { number: order.number });
  const bankFile = { path: `/orders/${order.id}/bank-file`, fileName: '1c_to_kl.txt', mime: 'text/plain' };
  const qrImage = { path: `/orders/${order.id}/qr`, fileName: `${title}.png`, mime: 'image/png' };
  const pdf = { path: `/orders/${order.id}/pdf`, fileName: `${title}.pdf`, mime: 'application/pdf' };
  const qrProblem = order.bankAccount ? null : t('orders.errors.order_bank_details_missing');
  const fileProblem = qrProblem ?? (company.bankAccount ? null : t('orders.errors.company_bank_details_missing'));

  const getShareProps = (download: SharedDownload) => ({
    trailing:
      share.isPending && share.variables.path === download.path ? (
        <Spinner aria-label={t('common.loading')} />
      ) : (
        <Icon name="share" size={20} />
      ),
    onPress: () => share.mutate(download),
  });

  return (
    <>
      <RowCard title={order.paidAt ? undefined : t('orders.bank.title')}>
        {!order.paidAt && (
          <Row
            leading={<IconBox icon="download" />}
            title={t('orders.bank.file')}
            subtitle={fileProblem ?? t('orders.bank.fileHint')}
            {...(fileProblem ? { subtitleColor: 'warning' } : getShareProps(bankFile))}
          />
        )}
        {!order.paidAt && !qrProblem && (
          <Row
            leading={<IconBox icon="qrCode" tone="violet" />}
            title={t('orders.bank.qr')}
            subtitle={t('orders.bank.qrHint')}
            hasChevron
            onPress={qrSheet.open}
          />
        )}
        <Row
          leading={<IconBox icon="document" tone="success" />}
          title={t('orders.bank.pdf')}
          subtitle={t('orders.bank.pdfHint')}
          {...getShareProps(pdf)}
        />
      </RowCard>
      <QrSheet sheet={qrSheet} order={order} path={qrImage.path} onShare={() => share.mutate(qrImage)} />
    </>
  );
}
