import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPermission } from '@/domain/permissions';
import type { Permission } from '@/generated';
import { useCurrentCompany } from '@/state/companies';

import { NoAccessNotice } from './QueryView';
import { Screen } from './Screen';

interface PermissionGateProps {
  permission: Exclude<Permission, 'member'>;
}

/** Replaces a whole screen with the not-permitted state, where a 403 response would leave its controls visible. */
export function PermissionGate({ permission, children }: PropsWithChildren<PermissionGateProps>): ReactNode {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  if (hasPermission(company, permission)) return children;
  return (
    <Screen title={company.name}>
      <NoAccessNotice hint={t(`common.errors.${permission}_required`)} />
    </Screen>
  );
}
