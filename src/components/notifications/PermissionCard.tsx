import { useTranslation } from 'react-i18next';

import type { PushPermission } from '@/adapters/PushGateway';
import { useRequestPushPermission } from '@/state/notifications/permission';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

/** Shown while the system blocks this app's notifications. */
export function PermissionCard({ permission }: { permission: Exclude<PushPermission, 'granted'> }) {
  const { t } = useTranslation();
  const requestPermission = useRequestPushPermission();
  return (
    <Card title={t('notifications.permission.title')}>
      <Text color="textSecondary">{t('notifications.permission.hint')}</Text>
      <Button
        variant="secondary"
        icon="notifications"
        label={t(`notifications.permission.actions.${permission}`)}
        onPress={() => requestPermission.mutate()}
      />
    </Card>
  );
}
