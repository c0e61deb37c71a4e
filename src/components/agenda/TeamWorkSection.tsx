import { useTranslation } from 'react-i18next';

import { DemandBadge } from '@/components/demands/DemandStatus';
import { useOpenDemand } from '@/components/demands/useOpenDemand';
import { getToday } from '@/domain/dates';
import type { AgendaResponse, DemandResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { RowCard } from '@/ui/Card';
import { IconBox } from '@/ui/IconBox';
import { StatusRow } from '@/ui/StatusRow';

import { DateBox } from './DateBox';
import { DeadlineRow } from './DeadlineRow';

/** What the team is handling: open demands and the next reports. */
export function TeamWorkSection({ demands, deadlines }: Pick<AgendaResponse, 'demands' | 'deadlines'>) {
  const { t } = useTranslation();
  if (demands.length + deadlines.length === 0) return null;
  return (
    <RowCard title={t('agenda.teamWork')}>
      {demands.map((demand) => (
        <DemandDeadlineRow key={demand.id} demand={demand} />
      ))}
      {deadlines.map((deadline) => (
        <DeadlineRow key={deadline.id} deadline={deadline} />
      ))}
    </RowCard>
  );
}

function DemandDeadlineRow({ demand }: { demand: DemandResponse }) {
  const { t } = useTranslation();
  const today = getToday(useCurrentCompany().timeZone);
  const openDemand = useOpenDemand(demand);
  const dueDate = demand.responseDueDate;
  return (
    <StatusRow
      leading={
        dueDate ? <DateBox date={dueDate} isOverdue={dueDate < today} /> : <IconBox icon="demand" tone="warning" />
      }
      title={t('agenda.demandReply')}
      subtitle={demand.authority}
      badge={<DemandBadge state={demand.state} />}
      onPress={openDemand}
    />
  );
}
