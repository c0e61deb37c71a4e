import { useTranslation } from 'react-i18next';

import type { NotificationKind } from '@/generated';
import { useSetNotificationSwitch } from '@/state/notifications/settings';
import { SwitchRow } from '@/ui/Row';

import { KIND_ICONS } from './kindIcons';

export function NotificationSwitch({ kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables: requestedValue } = useSetNotificationSwitch(kind);
  return (
    <SwitchRow
      icon={KIND_ICONS[kind].icon}
      title={t(`notifications.switches.${kind}`)}
      value={isPending ? requestedValue : isEnabled}
      onChange={mutate}
    />
  );
}
