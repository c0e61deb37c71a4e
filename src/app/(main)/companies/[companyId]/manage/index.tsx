import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/common/LinkRow';
import { PermissionGate } from '@/components/common/PermissionGate';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { PlanCard } from '@/components/company/PlanCard';
import { ActivationBar, SuspendRow } from '@/components/company/ServiceControls';
import { MemberRow } from '@/components/members/MemberRow';
import { TeamEditor } from '@/components/members/TeamEditor';
import { getChatPath } from '@/domain/paths';
import { joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useMemberships } from '@/state/memberships';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { ScrollContent } from '@/ui/ScrollContent';

export default function ManageCompanyScreen() {
  const { t } = useTranslation();
  const { id, name, state, legalForm, inn, industry } = useCurrentCompany();
  const membershipsQuery = useMemberships(id);
  const summary = joinParts(
    t(`common.legalForms.${legalForm}`),
    t('company.inn', { inn }),
    t(`company.industries.${industry}`),
  );

  return (
    <PermissionGate permission="manager">
      <Screen title={t('company.manage.title')} subtitle={t(`company.states.${state}`)}>
        <QueryView query={membershipsQuery}>
          {(memberships) => (
            <>
              <ScrollContent onRefresh={membershipsQuery.refetch}>
                <RowCard>
                  <LinkRow
                    leading={<Avatar name={name} />}
                    title={name}
                    subtitle={summary}
                    href={`/companies/${id}/details`}
                  />
                  {memberships.map(
                    (member) => member.role === 'owner' && <MemberRow key={member.id} member={member} />,
                  )}
                </RowCard>
                <TeamEditor memberships={memberships} />
                <PlanCard>
                  <Button
                    variant="secondary"
                    label={t('company.manage.changePlan')}
                    onPress={() => router.push(`/companies/${id}/manage/plan`)}
                  />
                </PlanCard>
                {state === 'active' && (
                  <RowCard>
                    <Row
                      icon="chat"
                      title={t('company.manage.openChat')}
                      hasChevron
                      onPress={() => router.dismissTo(getChatPath(id))}
                    />
                    <SuspendRow />
                  </RowCard>
                )}
              </ScrollContent>
              {state !== 'active' && <ActivationBar memberships={memberships} />}
            </>
          )}
        </QueryView>
      </Screen>
    </PermissionGate>
  );
}
