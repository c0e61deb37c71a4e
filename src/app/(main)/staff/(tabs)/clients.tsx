import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ClientRow } from '@/components/staff/ClientRow';
import { joinParts } from '@/i18n/format';
import { type CompanyFilter, useCompanies, useCompanyCounts } from '@/state/companies';
import { useProfile } from '@/state/profile';
import { ChipRow } from '@/ui/Chip';
import { RadioChips } from '@/ui/ChipGroup';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

const FILTERS = {
  all: {},
  unanswered: { isUnanswered: true },
  pending: { state: 'pending' },
  suspended: { state: 'suspended' },
} satisfies Record<string, CompanyFilter>;

type FilterName = keyof typeof FILTERS;

export default function ClientsScreen() {
  const { t } = useTranslation();
  const { displayName, staffRole } = useProfile();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [searchQuery, setSearchQuery] = useState('');
  const companiesQuery = useCompanies({ ...FILTERS[filterName], query: searchQuery || undefined });
  const { data: counts } = useCompanyCounts();

  const getFilterLabel = (name: FilterName) => {
    const count = name !== 'all' && counts?.[`${name}Count`];
    return t(`staff.clients.filters.${name}`) + (count ? ` ${count}` : '');
  };

  return (
    <Screen
      isLarge
      actions={<NotificationBell />}
      hasBack={false}
      title={t('staff.tabs.clients')}
      subtitle={joinParts(displayName, staffRole && t(`common.roles.${staffRole}`))}
    >
      <Toolbar>
        <SearchField placeholder={t('staff.clients.search')} onSearch={setSearchQuery} />
        <ChipRow>
          <RadioChips
            options={(Object.keys(FILTERS) as FilterName[]).map((value) => ({ value, label: getFilterLabel(value) }))}
            value={filterName}
            onChange={setFilterName}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        query={companiesQuery}
        renderItem={(company) => <ClientRow company={company} />}
        isFiltered={searchQuery !== '' || filterName !== 'all'}
        empty={{
          icon: 'people',
          title: t('staff.clients.emptyTitle'),
          hint: t(staffRole === 'manager' ? 'staff.clients.emptyManagerHint' : 'staff.clients.emptyHint'),
        }}
      />
    </Screen>
  );
}
