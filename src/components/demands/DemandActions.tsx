import { useTranslation } from 'react-i18next';

import type { DemandResponse, DemandState } from '@/generated';
import { useUpdateDemand } from '@/state/demands';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { playTapHaptic } from '@/ui/feedback';
import { useSheet } from '@/ui/useSheet';

/** The team's next step: start answering, close, or reopen. */
export function DemandActions({ demand }: { demand: DemandResponse }) {
  const { t } = useTranslation();
  const closeSheet = useSheet();
  const updateDemand = useUpdateDemand(demand.id);
  const setState = (state: DemandState) => updateDemand.mutate({ state }, { onSuccess: playTapHaptic });
  return (
    <ActionBar>
      <Button
        label={t(`demands.actions.${demand.state}`)}
        variant={demand.state === 'closed' ? 'secondary' : 'primary'}
        isLoading={updateDemand.isPending}
        onPress={demand.state === 'answering' ? closeSheet.open : () => setState('answering')}
      />
      <ConfirmSheet
        sheet={closeSheet}
        title={t('demands.close.title')}
        subtitle={t(demand.needsDocuments ? 'demands.close.outstandingMessage' : 'demands.close.message')}
        confirmLabel={t('demands.close.confirm')}
        onConfirm={() => setState('closed')}
      />
    </ActionBar>
  );
}
