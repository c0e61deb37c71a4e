import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openViewer } from '@/components/files/openViewer';
import type { DeadlineResponse, DeadlineState } from '@/generated';
import { joinParts } from '@/i18n/format';
import { formatReportPeriod } from '@/i18n/reportPeriods';
import { useProfile } from '@/state/profile';
import { Badge } from '@/ui/Badge';
import { StatusRow } from '@/ui/StatusRow';
import type { Tone } from '@/ui/theme';

import { DateBox } from './DateBox';

const STATE_TONES: Record<DeadlineState, Tone> = { planned: 'neutral', filed: 'success', overdue: 'error' };

interface DeadlineRowProps {
  deadline: DeadlineResponse;
  /** Names the client in place of the state, for a list across clients. */
  hasCompanyName?: boolean;
}

/** Opens a filed report, or for staff the form that uploads it. */
export function DeadlineRow({ deadline, hasCompanyName }: DeadlineRowProps) {
  const { t } = useTranslation();
  const { staff } = useProfile();
  const { company, form, payment, period, state, reportMedia } = deadline;
  const openReport = () => {
    if (reportMedia) openViewer(reportMedia);
    else router.push(`/companies/${company.id}/reports/new?form=${form}&period=${period}`);
  };
  const badge = payment ? (
    <Badge tone="info" label={t('agenda.calendar.payment')} />
  ) : (
    <Badge tone={STATE_TONES[state]} label={t(`agenda.calendar.states.${state}`)} />
  );
  return (
    <StatusRow
      leading={<DateBox date={deadline.dueDate} isOverdue={state === 'overdue'} />}
      title={joinParts(form && t(`reportForms.${form}`), payment && t(`agenda.calendar.payments.${payment}`))}
      subtitle={joinParts(
        hasCompanyName && company.name,
        formatReportPeriod(period),
        deadline.isConditional && state !== 'filed' && t('agenda.calendar.conditional'),
        deadline.isProvisional && t('agenda.calendar.provisional'),
      )}
      badge={!hasCompanyName && badge}
      hasChevron={hasCompanyName}
      onPress={reportMedia || (staff && form) ? openReport : undefined}
    />
  );
}
