import { MutationObserver } from '@tanstack/react-query';
import { createQueryClient } from './queryClient';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

it('runs no timer for a pending mutation that has no observer', async () => {
  const mutationFn = () => new Promise(() => {});
  const observer = new MutationObserver(createQueryClient(), { mutationFn });
  const unsubscribe = observer.subscribe(jest.fn());
  void observer.mutate();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(10);

  expect(jest.getTimerCount()).toBe(0);
});

it('does not retain a settled mutation', async () => {
  const queryClient = createQueryClient();

  await new MutationObserver(queryClient, { mutationFn: async () => true }).mutate();

  expect(queryClient.getMutationCache().getAll()).toEqual([]);
});
