import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NameForm } from '@/components/profile/NameForm';
import { ProfileButton } from '@/components/profile/ProfileButton';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <NameForm
      isLarge
      hasBack={false}
      title={t('profile.welcome.title')}
      subtitle={t('profile.welcome.subtitle')}
      actions={<ProfileButton />}
      submitLabel={t('profile.welcome.submit')}
      onSaved={() => router.replace('/')}
    />
  );
}
