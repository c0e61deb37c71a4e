import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppTabs } from '@/components/common/Navigators';
import { hasPermission } from '@/domain/permissions';
import { useUnreadMessages } from '@/state/chat/hooks';
import { useCurrentCompany } from '@/state/companies';
import { useAwaitingTotal } from '@/state/orders';
import type { Tab } from '@/ui/TabBar';

export default function CompanyTabsLayout() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { data: awaitingTotal } = useAwaitingTotal(company.id);
  const tabs: Tab[] = [
    { name: 'chat', icon: 'chat', label: t('common.tabs.chat'), badgeCount: useUnreadMessages(company.id).length },
    { name: 'approvals', icon: 'approvals', label: t('common.tabs.approvals'), badgeCount: awaitingTotal?.count },
    { name: 'archive', icon: 'archive', label: t('common.tabs.archive') },
    { name: 'knowledge', icon: 'knowledge', label: t('common.tabs.knowledge') },
    { name: 'company', icon: 'company', label: t('common.tabs.company') },
  ];

  if (company.state === 'pending' && !hasPermission(company, 'team')) {
    return <Redirect href={`/companies/${company.id}/pending`} />;
  }
  return <AppTabs tabs={tabs} surfaceTabName="chat" />;
}
