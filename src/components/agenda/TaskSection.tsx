import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '@/components/tasks/TaskRow';
import { getMessagePath } from '@/domain/paths';
import { useCurrentCompany } from '@/state/companies';
import { useTasks } from '@/state/tasks';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';

const MAX_TASK_COUNT = 3;

export function TaskSection() {
  const { t } = useTranslation();
  const companyId = useCurrentCompany().id;
  const { data: tasks = [] } = useTasks({ companyId, state: 'open' });
  if (tasks.length === 0) return null;
  return (
    <RowCard title={t('agenda.tasks')}>
      {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
        <TaskRow
          key={task.id}
          task={task}
          hasCompanyName={false}
          onPress={() => router.dismissTo(getMessagePath(companyId, task.id))}
        />
      ))}
      {tasks.length > MAX_TASK_COUNT && (
        <Row
          icon="task"
          title={t('agenda.allTasks')}
          hasChevron
          onPress={() => router.push(`/companies/${companyId}/tasks`)}
        />
      )}
    </RowCard>
  );
}
