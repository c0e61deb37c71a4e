import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffResponse } from '@/generated';
import { useProfile } from '@/state/profile';
import { useStaffMembers } from '@/state/staffMembers';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

import { PagedList } from '../common/PagedList';
import { NoAccessNotice } from '../common/QueryView';

export function StaffList({ renderItem }: { renderItem: (member: StaffResponse) => ReactElement }) {
  const { t } = useTranslation();
  const { staffRole } = useProfile();
  const [searchQuery, setSearchQuery] = useState('');
  const staffQuery = useStaffMembers(searchQuery);

  if (staffRole !== 'manager') return <NoAccessNotice hint={t('common.errors.manager_required')} />;
  return (
    <>
      <Toolbar>
        <SearchField placeholder={t('members.staff.search')} onSearch={setSearchQuery} />
      </Toolbar>
      <PagedList
        query={staffQuery}
        renderItem={renderItem}
        empty={{
          icon: 'search',
          tone: 'neutral',
          title: t('common.noResults'),
          hint: t('members.staff.noResultsHint'),
        }}
      />
      <ActionBar>
        <Button
          variant="secondary"
          icon="addPerson"
          label={t('members.staff.add')}
          onPress={() => router.push('/staff/members/new')}
        />
      </ActionBar>
    </>
  );
}
