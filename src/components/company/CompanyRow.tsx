import { useTranslation } from 'react-i18next';

import type { CompanyListItem, CompanyResponse } from '@/generated';
import { i18n } from '@/i18n';
import { joinParts } from '@/i18n/format';
import { openCompany } from '@/state/navigation';
import { Avatar } from '@/ui/Avatar';
import { Badge, CountBadge } from '@/ui/Badge';
import { BadgeRow } from '@/ui/BadgeRow';
import { Row } from '@/ui/Row';

export function formatInnAndRole({ inn, role }: CompanyResponse): string {
  return joinParts(i18n.t('company.inn', { inn }), i18n.t(`common.roles.${role}`));
}

export function CompanyRow({ company }: { company: CompanyListItem }) {
  const { t } = useTranslation();
  const { state } = company;
  return (
    <Row
      leading={<Avatar name={company.name} />}
      title={company.name}
      subtitle={formatInnAndRole(company)}
      trailing={company.unreadCount > 0 && <CountBadge count={company.unreadCount} />}
      hasChevron
      onPress={() => openCompany(company.id)}
    >
      {state !== 'active' && (
        <BadgeRow>
          <Badge tone={state === 'pending' ? 'violet' : 'warning'} label={t(`company.states.${state}`)} />
        </BadgeRow>
      )}
    </Row>
  );
}
