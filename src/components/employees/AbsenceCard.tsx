import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getChatPath, getEmployeePath } from '@/domain/paths';
import type { AbsenceResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { formatDateRange } from '@/i18n/payrollFormat';
import { useReissueDocuments } from '@/state/payroll/botJobs';
import { useAbsences, useCancelAbsence } from '@/state/payroll/employees';
import { ActionSheet } from '@/ui/ActionSheet';
import { Badge } from '@/ui/Badge';
import { RowCard } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { CardSkeleton } from '@/ui/ScreenSkeletons';
import { StatusRow } from '@/ui/StatusRow';
import { useSheet } from '@/ui/useSheet';

import { JOB_TYPE_ICONS } from '../bot/jobTypes';
import { LinkRow } from '../common/LinkRow';
import { QueryView } from '../common/QueryView';
import type { EmployeeProps } from './EmployeeLoader';

export function AbsenceCard({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const query = useAbsences(employee.id);
  return (
    <QueryView query={query} skeleton={<CardSkeleton />}>
      {(absences) => (
        <RowCard title={t('employees.absences.title')}>
          {absences.length === 0 && (
            <Row title={t('employees.absences.emptyTitle')} subtitle={t('employees.absences.emptyHint')} />
          )}
          {absences.map((absence) => (
            <AbsenceRow key={absence.id} employee={employee} absence={absence} />
          ))}
          <LinkRow icon="add" title={t('employees.absences.add')} href={`${getEmployeePath(employee)}/absence`} />
        </RowCard>
      )}
    </QueryView>
  );
}

function AbsenceRow({ employee, absence }: EmployeeProps & { absence: AbsenceResponse }) {
  const { t } = useTranslation();
  const actionSheet = useSheet();
  const cancelSheet = useSheet();
  const reissue = useReissueDocuments();
  const cancellation = useCancelAbsence();
  const title = t(`employees.absences.kinds.${absence.kind}`);
  const subtitle = joinParts(
    formatDateRange(absence.startDate, absence.endDate),
    t('employees.dayCount', { count: absence.dayCount }),
    absence.certificateNumber && t('employees.absences.certificate', { number: absence.certificateNumber }),
  );
  const icon = <IconBox {...JOB_TYPE_ICONS[absence.kind === 'sick' ? 'sick' : 'vacation']} />;

  if (absence.cancelledAt) {
    return (
      <StatusRow
        leading={icon}
        title={title}
        subtitle={subtitle}
        badge={<Badge label={t('bot.statuses.cancelled')} />}
      />
    );
  }
  return (
    <>
      <Row leading={icon} title={title} subtitle={subtitle} hasChevron onPress={actionSheet.open} />
      <ActionSheet
        sheet={actionSheet}
        title={title}
        subtitle={subtitle}
        actions={[
          absence.hasDocuments &&
            !employee.archived && {
              icon: 'retry',
              title: t('employees.absences.reissue'),
              subtitle: t('employees.absences.reissueHint'),
              onPress: () =>
                reissue.mutate(absence.id, { onSuccess: () => router.dismissTo(getChatPath(employee.companyId)) }),
            },
          { icon: 'close', title: t('employees.absences.cancel'), isDestructive: true, onPress: cancelSheet.open },
        ]}
      />
      <ConfirmSheet
        sheet={cancelSheet}
        title={t('employees.absences.cancelTitle')}
        subtitle={t('employees.absences.cancelHint')}
        confirmLabel={t('employees.absences.cancel')}
        isDestructive
        onConfirm={() => cancellation.mutate(absence.id)}
      />
    </>
  );
}
