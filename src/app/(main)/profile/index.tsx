import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { ProfileContent } from '@/components/profile/ProfileContent';

export default function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.title')}>
      <ProfileContent />
    </Screen>
  );
}
