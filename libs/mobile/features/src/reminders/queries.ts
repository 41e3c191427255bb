import { listTasks, type Task } from '@liasse/api-client';
import { queryOptions, type QueryClient } from '@tanstack/react-query';

export const tasksQuery = queryOptions({
  queryKey: ['tasks', 'list'],
  queryFn: async ({ signal }) => (await listTasks({ signal })).items,
});

/** Keeps a confirmed write on screen even if the refetch after it fails. Null removes the task. */
export function cacheTask(queryClient: QueryClient, id: string, task: Task | null): void {
  queryClient.setQueryData(tasksQuery.queryKey, (tasks) =>
    tasks?.filter((cached) => cached.id !== id).concat(task ?? []),
  );
}
