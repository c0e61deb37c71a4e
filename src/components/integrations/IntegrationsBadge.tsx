import { useTranslation } from 'react-i18next';

import type { IntegrationState } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { useIntegrations } from '@/state/integrations';
import { Badge } from '@/ui/Badge';

const STATE_TONES = { error: 'error', connecting: 'info', on: 'success' } as const;
const STATES_BY_URGENCY = ['error', 'connecting', 'on'] as const;

export function IntegrationStateBadge({ state }: { state: IntegrationState }) {
  const { t } = useTranslation();
  return state === 'off' ? null : <Badge label={t(`integrations.states.${state}`)} tone={STATE_TONES[state]} />;
}

/** The most urgent state among the current company's integrations. */
export function IntegrationsBadge() {
  const { data: integrations = [] } = useIntegrations(useCurrentCompany().id);
  const state = STATES_BY_URGENCY.find((value) => integrations.some((integration) => integration.state === value));
  return <IntegrationStateBadge state={state ?? 'off'} />;
}
