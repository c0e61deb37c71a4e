import { useTranslation } from 'react-i18next';

import { AppTabs } from '@/components/common/Navigators';
import { CreateButton } from '@/components/staff/CreateButton';
import { useReviewQueueCount } from '@/state/documents';
import type { Tab } from '@/ui/TabBar';

export default function StaffTabsLayout() {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { name: 'clients', icon: 'people', label: t('staff.tabs.clients') },
    { name: 'tasks', icon: 'task', label: t('staff.tabs.tasks') },
    { name: 'documents', icon: 'documents', label: t('staff.tabs.documents'), badgeCount: useReviewQueueCount() },
    { name: 'profile', icon: 'profile', label: t('staff.tabs.profile') },
  ];
  return <AppTabs tabs={tabs} centerButton={<CreateButton />} />;
}
