import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { type CreatableResource, getCreatePath } from '@/components/staff/CreateSheet';
import { useCompanies } from '@/state/companies';
import { Avatar } from '@/ui/Avatar';
import { Row } from '@/ui/Row';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

export default function ChooseClientScreen() {
  const { t } = useTranslation();
  const { resource = 'orders' } = useLocalSearchParams<{ resource?: CreatableResource }>();
  const [searchQuery, setSearchQuery] = useState('');
  const query = useCompanies({ state: 'active', query: searchQuery || undefined });
  return (
    <Screen title={t('staff.create.chooseClient')} subtitle={t(`staff.create.${resource}.title`)}>
      <Toolbar>
        <SearchField placeholder={t('staff.clients.search')} onSearch={setSearchQuery} />
      </Toolbar>
      <PagedList
        query={query}
        isFiltered={searchQuery !== ''}
        empty={{ icon: 'people', title: t('staff.clients.emptyTitle'), hint: t('staff.create.noClientsHint') }}
        renderItem={({ id, name, inn }) => (
          <Row
            title={name}
            subtitle={t('staff.create.inn', { inn })}
            leading={<Avatar name={name} />}
            hasChevron
            onPress={() => router.replace(getCreatePath(id, resource))}
          />
        )}
      />
    </Screen>
  );
}
