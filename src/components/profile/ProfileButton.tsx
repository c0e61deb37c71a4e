import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/ui/Header';

/** Leads to the profile, and so to sign-out, from the screens outside a company's tabs. */
export function ProfileButton() {
  const { t } = useTranslation();
  return <HeaderButton icon="profile" label={t('profile.title')} onPress={() => router.push('/profile')} />;
}
