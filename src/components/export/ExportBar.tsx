import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Period } from '@/domain/periods';
import { formatFileSize, joinParts } from '@/i18n/format';
import { useIsOnline } from '@/net/connectivity';
import { buildExportDownload } from '@/state/archiveExport';
import { useCurrentCompany } from '@/state/companies';
import { useShareDownload } from '@/state/sharing';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

export function ExportBar({ period, sizeBytes }: { period: Period; sizeBytes: number }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const isOnline = useIsOnline();
  const download = useShareDownload();
  const [expectedBytes, setExpectedBytes] = useState(0);
  const startDownload = () => {
    setExpectedBytes(sizeBytes);
    download.mutate(buildExportDownload(company, period));
  };

  if (!download.isPending) {
    const label = joinParts(t('archiveExport.download'), sizeBytes > 0 && formatFileSize(sizeBytes));
    return (
      <ActionBar>
        <Button icon="download" label={label} disabled={sizeBytes === 0 || !isOnline} onPress={startDownload} />
      </ActionBar>
    );
  }
  // The index and the ZIP headers come on top of the files' size.
  const totalBytes = Math.max(expectedBytes, download.receivedBytes);
  const status = t('archiveExport.progress', {
    received: formatFileSize(download.receivedBytes),
    total: formatFileSize(totalBytes),
  });
  return (
    <ActionBar>
      <Text color="textSecondary" align="center">
        {status}
      </Text>
      <ProgressBar label={status} progress={download.receivedBytes / totalBytes} />
      <Button variant="plain" label={t('common.cancel')} onPress={download.cancel} />
    </ActionBar>
  );
}
