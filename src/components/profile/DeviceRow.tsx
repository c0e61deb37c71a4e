import { useTranslation } from 'react-i18next';

import type { DeviceResponse } from '@/generated';
import { formatFullDate, formatTime } from '@/i18n/format';
import { useSignOutDevice } from '@/state/devices';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { IconBox } from '@/ui/IconBox';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { useSheet } from '@/ui/useSheet';

export function DeviceRow({ device }: { device: DeviceResponse }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { mutate: signOutDevice, isPending } = useSignOutDevice(device.id);
  const name = device.deviceName || t('profile.devices.unknown');

  if (device.isCurrent) {
    const icon = <IconBox icon="device" tone="success" />;
    return <Row leading={icon} title={name} subtitle={t('profile.devices.current')} subtitleColor="success" />;
  }
  return (
    <>
      <Row
        leading={<IconBox icon="device" />}
        title={name}
        subtitle={t('profile.devices.signedIn', {
          date: formatFullDate(device.createdAt),
          time: formatTime(device.createdAt),
        })}
        trailing={
          <IconButton
            icon="signOut"
            color="error"
            label={t('profile.devices.signOut', { name })}
            disabled={isPending}
            onPress={sheet.open}
          />
        }
      />
      <ConfirmSheet
        sheet={sheet}
        title={name}
        subtitle={t('profile.devices.signOutHint')}
        confirmLabel={t('profile.devices.confirm')}
        isDestructive
        onConfirm={signOutDevice}
      />
    </>
  );
}
