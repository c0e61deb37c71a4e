import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffDeadlineList } from '@/components/agenda/StaffDeadlineList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

export default function StaffDeadlinesScreen() {
  const { t } = useTranslation();
  const [searchQuery, setSearchQuery] = useState('');
  return (
    <Screen title={t('agenda.deadlines.title')} subtitle={t('agenda.deadlines.subtitle')}>
      <Toolbar>
        <SearchField placeholder={t('staff.clients.search')} onSearch={setSearchQuery} />
      </Toolbar>
      <StaffDeadlineList searchQuery={searchQuery} />
    </Screen>
  );
}
