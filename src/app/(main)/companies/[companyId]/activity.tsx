import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activity/ActivityRow';
import { PagedList } from '@/components/common/PagedList';
import { PermissionGate } from '@/components/common/PermissionGate';
import { Screen } from '@/components/common/Screen';
import type { ActivityCategory } from '@/generated';
import { formatDay } from '@/i18n/format';
import { useActivity } from '@/state/activity';
import { useCurrentCompany } from '@/state/companies';
import { ChipRow } from '@/ui/Chip';
import { RadioChips } from '@/ui/ChipGroup';
import { SearchField } from '@/ui/SearchField';
import { Toolbar } from '@/ui/Toolbar';

const CATEGORIES: (ActivityCategory | undefined)[] = [undefined, 'documents', 'payments', 'authorities', 'company'];

export default function ActivityScreen() {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<ActivityCategory>();
  const [searchQuery, setSearchQuery] = useState('');
  const query = useActivity(useCurrentCompany().id, { category: selectedCategory, query: searchQuery || undefined });

  return (
    <PermissionGate permission="confidential">
      <Screen title={t('activity.title')} subtitle={t('activity.subtitle')}>
        <Toolbar>
          <SearchField placeholder={t('activity.search')} onSearch={setSearchQuery} />
          <ChipRow>
            <RadioChips
              options={CATEGORIES.map((value) => ({ value, label: t(`activity.categories.${value ?? 'all'}`) }))}
              value={selectedCategory}
              onChange={setSelectedCategory}
            />
          </ChipRow>
        </Toolbar>
        <PagedList
          query={query}
          getSectionTitle={(entry) => formatDay(entry.createdAt)}
          renderItem={(entry) => <ActivityRow entry={entry} />}
          isFiltered={searchQuery !== '' || selectedCategory !== undefined}
          empty={{ icon: 'clock', title: t('activity.emptyTitle'), hint: t('activity.emptyHint') }}
        />
      </Screen>
    </PermissionGate>
  );
}
