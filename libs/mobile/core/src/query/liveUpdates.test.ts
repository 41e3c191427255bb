import { QueryObserver } from '@tanstack/react-query';
import { startSignedInRuntime } from '../testing';
import { subscribeToLiveUpdates } from './liveUpdates';

async function startLiveUpdates() {
  jest.useFakeTimers();
  const createSocket = jest.fn(
    (_url: string) => ({ close: jest.fn() }) as Record<string, jest.Mock>,
  );
  Object.assign(globalThis, { WebSocket: createSocket });
  const { runtime } = await startSignedInRuntime({
    stubs: { 'POST /events/tickets': { ticket: 'abc' } },
  });
  const { queryClient } = runtime.account.getValue()!;
  const unsubscribe = subscribeToLiveUpdates('https://api.test', queryClient);
  await jest.advanceTimersByTimeAsync(0);
  return { createSocket, socket: createSocket.mock.results[0]?.value, queryClient, unsubscribe };
}

it('invalidates only the announced topic', async () => {
  const { socket, queryClient } = await startLiveUpdates();
  queryClient.setQueryData(['tasks', 'list'], []);
  queryClient.setQueryData(['shares'], []);

  socket.onmessage({ data: '{"topic":"tasks"}' });
  await jest.runOnlyPendingTimersAsync();

  expect(queryClient.getQueryState(['tasks', 'list'])?.isInvalidated).toBe(true);
  expect(queryClient.getQueryState(['shares'])?.isInvalidated).toBe(false);
});

it('lets a slow refetch finish before it starts the next one', async () => {
  const { socket, queryClient } = await startLiveUpdates();
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(() => resolve([]), 1_000)));
  const options = { queryKey: ['tasks'], queryFn, initialData: [] };
  new QueryObserver(queryClient, options).subscribe(() => {});

  for (let eventIndex = 0; eventIndex < 4; eventIndex++) {
    socket.onmessage({ data: '{"topic":"tasks"}' });
    await jest.advanceTimersByTimeAsync(200);
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('refetches less often while events keep coming', async () => {
  const { socket, queryClient } = await startLiveUpdates();
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');

  for (let eventIndex = 0; eventIndex < 25; eventIndex++) {
    socket.onmessage({ data: '{"topic":"tasks"}' });
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(invalidateQueries.mock.calls.length).toBeLessThan(10);
});

it('reconnects after the socket closes', async () => {
  const { socket, createSocket } = await startLiveUpdates();

  socket.onclose();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(createSocket).toHaveBeenNthCalledWith(2, 'wss://api.test/events?ticket=abc');
});

it('does not reconnect once unsubscribed', async () => {
  const { socket, createSocket, unsubscribe } = await startLiveUpdates();

  unsubscribe();
  socket.onclose();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(createSocket).toHaveBeenCalledTimes(1);
});
