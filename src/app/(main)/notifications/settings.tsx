import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { NotificationSwitch } from '@/components/notifications/NotificationSwitch';
import { PermissionCard } from '@/components/notifications/PermissionCard';
import { NOTIFICATION_KINDS, STAFF_NOTIFICATION_KINDS } from '@/domain/notifications';
import { usePushPermission } from '@/state/notifications/permission';
import { useNotificationSettings } from '@/state/notifications/settings';
import { useProfile } from '@/state/profile';
import { RowCard } from '@/ui/Card';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { staff } = useProfile();
  const settingsQuery = useNotificationSettings();
  const permission = usePushPermission();
  return (
    <Screen title={t('notifications.settings')}>
      <QueryView query={settingsQuery}>
        {({ mutedKinds }) => (
          <ScrollContent onRefresh={settingsQuery.refetch}>
            {permission !== 'granted' && <PermissionCard permission={permission} />}
            <RowCard title={t('notifications.switchesTitle')}>
              {(staff ? STAFF_NOTIFICATION_KINDS : NOTIFICATION_KINDS).map((kind) => (
                <NotificationSwitch key={kind} kind={kind} isEnabled={!mutedKinds.includes(kind)} />
              ))}
            </RowCard>
            <Text variant="caption" color="textSecondary" style={{ paddingHorizontal: spacing.lg }}>
              {t(staff ? 'notifications.staffDeliveryHint' : 'notifications.clientDeliveryHint')}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
