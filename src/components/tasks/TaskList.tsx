import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/common/PagedList';
import { getChatPath, getMessagePath } from '@/domain/paths';
import { getTaskUrgency } from '@/domain/tasks';
import type { TaskResponse } from '@/generated';
import { useProfile } from '@/state/profile';
import { type TaskFilter, useTasks } from '@/state/tasks';
import { useSheet } from '@/ui/useSheet';

import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

/** Tasks by urgency. A tap gives the team its actions, and takes a client to the message. */
export function TaskList({ filter }: { filter: TaskFilter }) {
  const { t } = useTranslation();
  const { staff } = useProfile();
  const query = useTasks(filter);
  const sheet = useSheet();
  const [selectedTask, setSelectedTask] = useState<TaskResponse | null>(null);

  const openInChat = ({ companyId, id }: TaskResponse) => {
    if (filter.companyId) router.dismissTo(getMessagePath(companyId, id));
    else router.push(getMessagePath(companyId, id));
  };
  const { companyId: chatCompanyId } = filter;
  const chatAction =
    chatCompanyId && !staff
      ? { label: t('tasks.openChat'), onPress: () => router.dismissTo(getChatPath(chatCompanyId)) }
      : undefined;
  const openActions = (task: TaskResponse) => {
    setSelectedTask(task);
    sheet.open();
  };

  return (
    <>
      <PagedList
        query={query}
        getSectionTitle={(task) => t(`tasks.urgency.${getTaskUrgency(task)}`)}
        renderItem={(task) => (
          <TaskRow
            task={task}
            hasCompanyName={!filter.companyId}
            onPress={() => (staff ? openActions(task) : openInChat(task))}
          />
        )}
        empty={{
          icon: 'task',
          title: t(filter.state === 'done' ? 'tasks.noDoneTasks' : 'tasks.noOpenTasks'),
          hint: t(staff ? 'tasks.emptyStaffHint' : 'tasks.emptyClientHint'),
          action: chatAction,
        }}
      />
      {selectedTask && (
        <TaskSheet
          sheet={sheet}
          task={selectedTask}
          companyName={selectedTask.companyName}
          onOpenInChat={() => openInChat(selectedTask)}
        />
      )}
    </>
  );
}
