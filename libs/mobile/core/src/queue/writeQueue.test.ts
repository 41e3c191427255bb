import { ApiError } from '../http/apiError';
import type { Runtime } from '../runtime/runtime';
import { startSignedInRuntime, startTestRuntime, TEST_ACCOUNT } from '../testing';
import type { WriteOperation } from './writeOperation';

const FILE = { uri: 'file:///tmp/scan.jpg', name: 'scan.jpg', sizeBytes: 10 };
const RENAME = { recordId: 'a', payload: { title: 'first' } };
const UPLOAD = { payload: { title: 'scan' }, files: [FILE] };

const sendWrite = jest.fn();
const operation: WriteOperation<{ title: string }> = {
  kind: 'test',
  topics: [],
  getLabel: ({ title }) => title,
  sendWrite,
};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getQueue = (runtime: Runtime) => runtime.account.getValue()!.writeQueue;
const getSentTitles = () => sendWrite.mock.calls.map(([payload]) => payload.title);
const neverResolve = () => new Promise(() => undefined);

async function startQueue() {
  const testRuntime = await startSignedInRuntime();
  const queue = getQueue(testRuntime.runtime);
  return {
    ...testRuntime,
    queue,
    listOutboxKeys: testRuntime.device.services.fileStore.listOutboxKeys,
    async enqueue(request: Parameters<typeof queue.enqueue<{ title: string }>>[1]) {
      const write = await queue.enqueue(operation, request);
      await flushPromises();
      return write;
    },
    async advanceTime(durationMs: number) {
      testRuntime.device.advanceClock(durationMs);
      await jest.advanceTimersByTimeAsync(durationMs);
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  sendWrite.mockReset().mockResolvedValue(undefined);
});

it('holds a write while offline', async () => {
  const { device, enqueue } = await startQueue();
  device.setOnline(false);

  await enqueue(RENAME);

  expect(sendWrite).not.toHaveBeenCalled();
});

it('sends a held write once on reconnect', async () => {
  const { device, enqueue, queue } = await startQueue();
  device.setOnline(false);
  await enqueue(RENAME);

  device.setOnline(true);
  device.setOnline(true);
  await flushPromises();

  expect(getSentTitles()).toEqual(['first']);
  expect(queue.writes.getValue()).toEqual([]);
});

it.each([
  ['accepted', () => Promise.resolve()],
  ['refused', () => Promise.reject(new ApiError('not_found', 404))],
])('refetches batchTopics once when the last write is %s', async (_outcome, sendLastWrite) => {
  const { device, queue, runtime } = await startQueue();
  const invalidateQueries = jest.spyOn(
    runtime.account.getValue()!.queryClient,
    'invalidateQueries',
  );
  sendWrite.mockResolvedValueOnce(undefined).mockImplementationOnce(sendLastWrite);
  device.setOnline(false);
  for (const recordId of ['a', 'b']) {
    await queue.enqueue({ ...operation, batchTopics: ['tasks'] }, { ...RENAME, recordId });
  }

  device.setOnline(true);
  await flushPromises();

  expect(invalidateQueries.mock.calls).toEqual([[{ queryKey: ['tasks'] }]]);
});

it('doubles the delay after each transient failure', async () => {
  const { enqueue, advanceTime } = await startQueue();
  sendWrite.mockRejectedValue(new ApiError('internal_error', 500));
  await enqueue(RENAME);

  const attemptCounts = [];
  for (const durationMs of [1_999, 1, 3_999, 1]) {
    await advanceTime(durationMs);
    attemptCounts.push(sendWrite.mock.calls.length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3]);
});

it('resends an upload with the same record id after a kill', async () => {
  const { device, enqueue, runtime } = await startQueue();
  sendWrite.mockImplementationOnce(neverResolve);
  const { recordId } = await enqueue(UPLOAD);
  runtime.stop();

  const restarted = await startTestRuntime({ device });
  getQueue(restarted.runtime).registerOperations([operation]);
  await flushPromises();

  expect(sendWrite.mock.calls.map(([, context]) => context.recordId)).toEqual([recordId, recordId]);
});

it('keeps the outbox file until the server confirms', async () => {
  const { enqueue, advanceTime, listOutboxKeys } = await startQueue();
  sendWrite.mockRejectedValueOnce(new ApiError('network'));

  await enqueue(UPLOAD);
  expect(await listOutboxKeys()).toHaveLength(1);

  await advanceTime(2_000);
  expect(await listOutboxKeys()).toEqual([]);
});

it('keeps a refused write with its error code, without retrying', async () => {
  const { enqueue, advanceTime, queue } = await startQueue();
  sendWrite.mockRejectedValue(new ApiError('quota_storage', 413));

  await enqueue(UPLOAD);
  await advanceTime(3_600_000);

  expect(queue.writes.getValue()).toMatchObject([{ errorCode: 'quota_storage' }]);
  expect(sendWrite).toHaveBeenCalledTimes(1);
});

it('retries a refused write with a changed payload', async () => {
  const { enqueue, queue } = await startQueue();
  sendWrite.mockRejectedValueOnce(new ApiError('validation_failed', 422));
  const write = await enqueue(RENAME);

  queue.retry(write, { title: 'corrected' });
  await flushPromises();

  expect(getSentTitles()).toEqual(['first', 'corrected']);
});

it('holds later writes to a refused record, and sends those to other records', async () => {
  const { enqueue } = await startQueue();
  sendWrite.mockRejectedValueOnce(new ApiError('validation_failed', 422));
  await enqueue(RENAME);

  await enqueue({ recordId: 'a', payload: { title: 'same record' } });
  await enqueue({ recordId: 'b', payload: { title: 'other record' } });

  expect(getSentTitles()).toEqual(['first', 'other record']);
});

it.each([
  ['tasks', ['first', 'first', 'second']],
  ['account', ['first', 'second', 'first']],
] as const)('after a tasks edit fails, orders a later %s edit as %j', async (topic, expected) => {
  const { queue, advanceTime } = await startQueue();
  const laterOperation = { ...operation, kind: 'later', topics: [topic] };
  sendWrite.mockRejectedValueOnce(new ApiError('network'));
  await queue.enqueue({ ...operation, topics: ['tasks'] }, RENAME);

  await queue.enqueue(laterOperation, { recordId: 'b', payload: { title: 'second' } });
  await flushPromises();
  await advanceTime(2_000);

  expect(getSentTitles()).toEqual(expected);
});

it('sends an edit while an upload is in progress', async () => {
  const { enqueue } = await startQueue();
  sendWrite.mockImplementationOnce(neverResolve);
  await enqueue(UPLOAD);

  await enqueue(RENAME);

  expect(getSentTitles()).toEqual(['scan', 'first']);
});

it('aborts a discarded upload and deletes its file', async () => {
  const { enqueue, queue, listOutboxKeys } = await startQueue();
  sendWrite.mockImplementationOnce(neverResolve);
  const write = await enqueue(UPLOAD);

  await queue.discard(write);

  expect(sendWrite.mock.calls[0][1].signal.aborted).toBe(true);
  expect(await listOutboxKeys()).toEqual([]);
});

it('deletes an outbox file that no write refers to at launch', async () => {
  const { device, enqueue, runtime, listOutboxKeys } = await startQueue();
  device.setOnline(false);
  const { files } = await enqueue(UPLOAD);
  await device.services.fileStore.moveToOutbox(FILE);
  runtime.stop();

  await startTestRuntime({ device });

  expect(await listOutboxKeys()).toEqual([files[0]?.key]);
});

it.each([
  { reason: 'expired', nextAccountId: TEST_ACCOUNT.id, writeCount: 1, fileCount: 1 },
  { reason: 'pin_attempts', nextAccountId: 'another', writeCount: 0, fileCount: 1 },
  { reason: 'requested', nextAccountId: TEST_ACCOUNT.id, writeCount: 0, fileCount: 0 },
] as const)(
  'gives $nextAccountId $writeCount writes after a sign-out with reason $reason',
  async ({ reason, nextAccountId, writeCount, fileCount }) => {
    const { api, device, enqueue, runtime, listOutboxKeys } = await startQueue();
    device.setOnline(false);
    await enqueue(UPLOAD);

    await runtime.session.signOut(reason);
    api.addStubs({ 'GET /account': { ...TEST_ACCOUNT, id: nextAccountId } });
    await runtime.session.signIn('next@example.com', 'test password');

    expect(getQueue(runtime).writes.getValue()).toHaveLength(writeCount);
    expect(await listOutboxKeys()).toHaveLength(fileCount);
  },
);
