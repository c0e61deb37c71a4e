import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { StaffList } from '@/components/members/StaffList';
import { EditableStaffRow } from '@/components/members/StaffRow';

export default function StaffMembersScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('members.staff.title')}>
      <StaffList renderItem={(member) => <EditableStaffRow key={member.id} member={member} />} />
    </Screen>
  );
}
