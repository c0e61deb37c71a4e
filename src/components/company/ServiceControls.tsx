import { useTranslation } from 'react-i18next';

import { isTeamComplete } from '@/domain/memberships';
import type { CompanyState, MembershipResponse } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useUpdateCompany } from '@/state/companyChanges';
import { useFillVacantRoles } from '@/state/memberships';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showError, showSuccess } from '@/ui/feedback';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useSheet } from '@/ui/useSheet';

/** The manager's next step with a company that is not being served: assign its team, then activate it. */
export function ActivationBar({ memberships }: { memberships: MembershipResponse[] }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const assignment = useFillVacantRoles(company.id);
  const { changeState, isPending } = useStateChange('active');

  if (!isTeamComplete(memberships)) {
    return (
      <ActionBar>
        <Button
          icon="people"
          label={t('company.manage.assign')}
          isLoading={assignment.isPending}
          onPress={assignment.mutate}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('company.manage.assignHint')}
        </Text>
      </ActionBar>
    );
  }
  const label = t(company.state === 'pending' ? 'company.manage.activate' : 'company.manage.resume');
  return (
    <ActionBar>
      <Button icon="check" label={label} isLoading={isPending} onPress={changeState} />
    </ActionBar>
  );
}

export function SuspendRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { changeState, isPending } = useStateChange('suspended');
  return (
    <>
      <Row icon="suspend" title={t('company.manage.suspend')} isDestructive disabled={isPending} onPress={sheet.open} />
      <ConfirmSheet
        sheet={sheet}
        title={t('company.manage.suspendTitle')}
        subtitle={t('company.manage.suspendHint')}
        confirmLabel={t('company.manage.suspendConfirm')}
        isDestructive
        onConfirm={changeState}
      />
    </>
  );
}

function useStateChange(state: Exclude<CompanyState, 'pending'>): { changeState: () => void; isPending: boolean } {
  const { t } = useTranslation();
  const { mutateAsync: updateCompany, isPending } = useUpdateCompany(useCurrentCompany().id);
  const reportSuccess = () => showSuccess(t(`company.manage.changed.${state}`));
  return { changeState: () => void updateCompany({ state }).then(reportSuccess, showError), isPending };
}
