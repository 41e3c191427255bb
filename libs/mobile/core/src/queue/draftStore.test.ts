import type { Runtime } from '../runtime/runtime';
import { startSignedInRuntime, startTestRuntime, TEST_ACCOUNT } from '../testing';
import { createOutboxFile } from './queueStorage';

const FILE = { uri: 'file:///tmp/scan.jpg', name: 'scan.jpg', sizeBytes: 10 };

const getDraftStore = (runtime: Runtime) => runtime.account.getValue()!.draftStore;

async function startWithDraft() {
  const testRuntime = await startSignedInRuntime();
  const { fileStore } = testRuntime.device.services;
  const draft = { id: 'draft-1', payload: {}, files: [await createOutboxFile(fileStore, FILE)] };
  getDraftStore(testRuntime.runtime).saveDraft(draft);
  return { ...testRuntime, draft, listOutboxKeys: fileStore.listOutboxKeys };
}

it('restores a draft and its files after a restart', async () => {
  const { device, draft, runtime, listOutboxKeys } = await startWithDraft();
  runtime.stop();

  const restarted = await startTestRuntime({ device });

  expect(getDraftStore(restarted.runtime).drafts.getValue()).toEqual([draft]);
  expect(await listOutboxKeys()).toHaveLength(1);
});

it.each([
  { reason: 'expired', nextAccountId: TEST_ACCOUNT.id, draftCount: 1, fileCount: 1 },
  { reason: 'pin_attempts', nextAccountId: 'another', draftCount: 0, fileCount: 1 },
  { reason: 'requested', nextAccountId: TEST_ACCOUNT.id, draftCount: 0, fileCount: 0 },
] as const)(
  'gives $nextAccountId $draftCount drafts after a sign-out with reason $reason',
  async ({ reason, nextAccountId, draftCount, fileCount }) => {
    const { api, runtime, listOutboxKeys } = await startWithDraft();

    await runtime.session.signOut(reason);
    api.addStubs({ 'GET /account': { ...TEST_ACCOUNT, id: nextAccountId } });
    await runtime.session.signIn('next@example.com', 'test password');

    expect(getDraftStore(runtime).drafts.getValue()).toHaveLength(draftCount);
    expect(await listOutboxKeys()).toHaveLength(fileCount);
  },
);
