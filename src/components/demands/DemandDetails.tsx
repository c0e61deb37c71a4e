import { useTranslation } from 'react-i18next';

import { FileRow } from '@/components/files/FileRow';
import { DemandRequests } from '@/components/requests/DemandRequests';
import type { DemandResponse } from '@/generated';
import { formatFullDate } from '@/i18n/format';
import { useUpdateDemand } from '@/state/demands';
import { Banner } from '@/ui/Banner';
import { Card, RowCard } from '@/ui/Card';
import { DateSheet } from '@/ui/DateSheet';
import { IconButton } from '@/ui/IconButton';
import { DetailRow } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useSheet } from '@/ui/useSheet';

import { DemandProgress } from './DemandProgress';

export function DemandDetails({ demand, isTeam }: { demand: DemandResponse; isTeam: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Text role="heading" variant="sheetTitle">
          {demand.authority}
        </Text>
        <Text variant="message" selectable>
          {demand.summary}
        </Text>
        <DemandProgress state={demand.state} />
      </Card>
      {!isTeam && <ClientBanner demand={demand} />}
      <DemandRequests demandId={demand.id} />
      <RowCard>
        <DetailRow label={t('demands.fields.receivedAt')} value={formatFullDate(demand.receivedAt)} />
        <DetailRow
          label={t('demands.fields.responseDueDate')}
          value={demand.responseDueDate ? formatFullDate(demand.responseDueDate) : t('demands.noDueDate')}
          trailing={isTeam && <DueDateButton demand={demand} />}
        />
        {demand.media && <FileRow media={demand.media} />}
      </RowCard>
    </>
  );
}

function ClientBanner({ demand }: { demand: DemandResponse }) {
  const { t } = useTranslation();
  if (demand.needsDocuments) {
    return <Banner tone="warning" title={`${t('demands.documentsNeeded')}.`} text={t('demands.documentsHint')} />;
  }
  return (
    <Banner tone="success" title={`${t('demands.noActionNeeded')}.`} text={t(`demands.stateHints.${demand.state}`)} />
  );
}

function DueDateButton({ demand }: { demand: DemandResponse }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const updateDemand = useUpdateDemand(demand.id);
  return (
    <>
      <IconButton
        icon="edit"
        color="info"
        label={t('demands.changeDueDate')}
        disabled={updateDemand.isPending}
        onPress={sheet.open}
      />
      <DateSheet
        sheet={sheet}
        label={t('demands.fields.responseDueDate')}
        value={demand.responseDueDate}
        minDate={demand.receivedAt}
        onChange={(responseDueDate) => updateDemand.mutate({ responseDueDate })}
      />
    </>
  );
}
