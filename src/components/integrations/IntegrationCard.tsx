import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasPermission } from '@/domain/permissions';
import type { IntegrationResponse, IntegrationSystem } from '@/generated';
import { formatDayAndTime, formatInteger } from '@/i18n/format';
import { useIsOnline } from '@/net/connectivity';
import { useCurrentCompany } from '@/state/companies';
import { useDisconnectIntegration, useSyncIntegration } from '@/state/integrations';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { Spinner } from '@/ui/Spinner';
import { StatusRow } from '@/ui/StatusRow';
import { spacing } from '@/ui/theme';
import { useSheet } from '@/ui/useSheet';

import { IntegrationStateBadge } from './IntegrationsBadge';
import { SYSTEM_STYLES } from './systems';

export function IntegrationCard({ integration }: { integration: IntegrationResponse }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { system, state, errorCode, isAvailable, documentCount } = integration;
  const path = `/companies/${company.id}/integrations/${system}`;
  const isOwner = hasPermission(company, 'owner');
  const canConnect = isOwner && isAvailable && company.state === 'active' && (state === 'off' || state === 'error');

  return (
    <RowCard>
      <View>
        <StatusRow
          title={t(`integrations.systems.${system}`)}
          subtitle={describeStatus(integration, t)}
          leading={<IconBox {...SYSTEM_STYLES[system]} {...(!isAvailable && { tone: 'neutral' })} />}
          badge={state !== 'off' && <IntegrationStateBadge state={state} />}
        />
        {(errorCode || canConnect) && (
          <View style={styles.notice}>
            {errorCode && (
              <Banner tone="error" text={t(`integrations.syncErrors.${errorCode}`, { inn: company.inn })} />
            )}
            {canConnect && (
              <Button
                label={t(state === 'off' ? 'integrations.connectSystem' : 'integrations.reconnect', {
                  name: t(`integrations.systems.${system}`),
                })}
                variant={state === 'off' ? 'secondary' : 'primary'}
                onPress={() => router.push(`${path}/connect`)}
              />
            )}
          </View>
        )}
      </View>
      {(state === 'on' || documentCount > 0) && (
        <Row
          icon="documents"
          title={t('integrations.documents.title')}
          value={formatInteger(documentCount)}
          hasChevron
          onPress={() => router.push(`${path}/documents`)}
        />
      )}
      {isOwner && integration.canSync && state !== 'connecting' && <SyncRow integration={integration} />}
      {isOwner && state !== 'off' && <DisconnectRow system={system} />}
    </RowCard>
  );
}

function describeStatus({ state, isAvailable, isSyncing, lastSyncAt }: IntegrationResponse, t: TFunction): string {
  if (!isAvailable) return t('integrations.status.unavailable');
  if (state === 'off' || state === 'connecting') return t(`integrations.status.${state}`);
  if (isSyncing) return t('integrations.status.syncing');
  if (!lastSyncAt) return t('integrations.status.neverSynced');
  return t('integrations.status.synced', {
    time: formatDayAndTime(lastSyncAt).replace(/^./, (letter) => letter.toLowerCase()),
  });
}

function SyncRow({ integration }: { integration: IntegrationResponse }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sync = useSyncIntegration(useCurrentCompany().id);
  const isSyncing = sync.isPending || integration.isSyncing;
  return (
    <Row
      icon="retry"
      title={t('integrations.syncNow')}
      trailing={isSyncing && <Spinner aria-hidden />}
      aria-busy={isSyncing}
      disabled={isSyncing || !isOnline}
      onPress={() => sync.mutate(integration.system)}
    />
  );
}

function DisconnectRow({ system }: { system: IntegrationSystem }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const disconnection = useDisconnectIntegration(useCurrentCompany().id);
  return (
    <>
      <Row
        icon="close"
        title={t('integrations.disconnect.action')}
        isDestructive
        disabled={disconnection.isPending || !isOnline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('integrations.disconnect.title', { name: t(`integrations.systems.${system}`) })}
        subtitle={t('integrations.disconnect.message')}
        confirmLabel={t('integrations.disconnect.confirm')}
        isDestructive
        onConfirm={() => disconnection.mutate(system)}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.md, paddingBottom: spacing.lg } });
