import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/common/LinkRow';
import { Screen } from '@/components/common/Screen';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { useProfile } from '@/state/profile';
import { RowCard } from '@/ui/Card';

export default function StaffProfileScreen() {
  const { t } = useTranslation();
  const { staffRole } = useProfile();
  return (
    <Screen isLarge hasBack={false} title={t('profile.title')}>
      <ProfileContent>
        <RowCard title={t('profile.work')}>
          <LinkRow icon="calendar" title={t('profile.deadlines')} href="/staff/deadlines" />
          <LinkRow icon="knowledge" title={t('profile.knowledge')} href="/knowledge" />
          {staffRole === 'manager' && <LinkRow icon="people" title={t('members.staff.title')} href="/staff/members" />}
        </RowCard>
      </ProfileContent>
    </Screen>
  );
}
