import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { TaskList } from '@/components/tasks/TaskList';
import type { TaskState } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { Segments } from '@/ui/Segments';
import { Toolbar } from '@/ui/Toolbar';

const STATES: TaskState[] = ['open', 'done'];

export default function CompanyTasksScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const [state, setState] = useState<TaskState>('open');
  const options = STATES.map((value) => ({ value, label: t(`tasks.filters.${value}`) }));
  return (
    <Screen title={t('tasks.title')} subtitle={company.name}>
      <Toolbar>
        <Segments options={options} value={state} onChange={setState} />
      </Toolbar>
      <TaskList filter={{ companyId: company.id, state }} />
    </Screen>
  );
}
