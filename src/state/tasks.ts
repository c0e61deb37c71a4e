import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import {
  listTasks,
  type ListTasksData,
  type MessageResponse,
  type TaskResponse,
  type TaskUpdate,
  updateTask,
} from '@/generated';
import { getData } from '@/net/http';

import { type ListFilter, type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useServerEvent } from './useServerEvent';

const TASKS_KEY = ['tasks'] as const;

export type TaskFilter = ListFilter<ListTasksData>;

export function useTasks(filter: TaskFilter): PagedQuery<TaskResponse> {
  return usePagedQuery({
    queryKey: [...TASKS_KEY, filter],
    fetchPage: (cursor, signal) => listTasks({ query: { ...filter, cursor }, signal }),
  });
}

export function useUpdateTask(taskId: string): UseMutationResult<MessageResponse, Error, TaskUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => getData(updateTask({ path: { task_id: taskId }, body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TASKS_KEY }),
  });
}

export function useTaskLiveUpdates(): void {
  const queryClient = useQueryClient();
  const refreshTasks = (message: MessageResponse) => {
    if (message.isTask || message.deletedAt) void queryClient.invalidateQueries({ queryKey: TASKS_KEY });
  };
  useServerEvent('message:new', refreshTasks);
  useServerEvent('message:update', refreshTasks);
}
