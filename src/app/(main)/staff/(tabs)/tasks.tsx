import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { TaskList } from '@/components/tasks/TaskList';
import type { TaskFilter } from '@/state/tasks';
import { ChipRow } from '@/ui/Chip';
import { RadioChips } from '@/ui/ChipGroup';
import { HeaderButton } from '@/ui/Header';
import { Toolbar } from '@/ui/Toolbar';

const FILTERS = { mine: { isMine: true }, all: {}, done: { state: 'done' } } satisfies Record<string, TaskFilter>;

type FilterName = keyof typeof FILTERS;

export default function StaffTasksScreen() {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState<FilterName>('mine');
  return (
    <Screen
      isLarge
      hasBack={false}
      title={t('tasks.title')}
      subtitle={t('tasks.allClients')}
      actions={
        <HeaderButton icon="calendar" label={t('tasks.deadlines')} onPress={() => router.push('/staff/deadlines')} />
      }
    >
      <Toolbar>
        <ChipRow>
          <RadioChips
            options={(Object.keys(FILTERS) as FilterName[]).map((value) => ({
              value,
              label: t(`tasks.filters.${value}`),
            }))}
            value={filterName}
            onChange={setFilterName}
          />
        </ChipRow>
      </Toolbar>
      <TaskList filter={FILTERS[filterName]} />
    </Screen>
  );
}
