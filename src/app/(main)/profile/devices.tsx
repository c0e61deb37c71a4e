import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { DeviceRow } from '@/components/profile/DeviceRow';
import { useDevices } from '@/state/devices';
import { Banner } from '@/ui/Banner';

export default function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  const title = t('profile.devices.title');
  const hint = t('profile.devices.hint');
  return (
    <Screen title={title}>
      <PagedList
        query={devicesQuery}
        header={<Banner text={hint} />}
        renderItem={(device) => <DeviceRow key={device.id} device={device} />}
        empty={{ icon: 'device', title, hint }}
      />
    </Screen>
  );
}
