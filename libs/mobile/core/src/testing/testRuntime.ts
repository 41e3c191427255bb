import type { Account } from '@liasse/api-client';
import { startRuntime, type Runtime } from '../runtime/runtime';
import { FakeApi, type ApiStubs } from './fakeApi';
import { createFakeDevice, type FakeDevice } from './fakeServices';

export const TEST_PIN = '135790';

export const TEST_ACCOUNT = {
  id: 'account-1',
  email: 'camille@example.com',
  fullName: 'Camille Martin',
  language: 'en',
  plan: 'free',
  trialEndsAt: null,
  subscription: null,
  storageUsedBytes: 0,
  storageLimitBytes: 5_000_000_000,
} satisfies Partial<Account>;

export interface TestRuntimeOptions {
  stubs?: ApiStubs;
  /** Pass the device of an earlier runtime to simulate a restart. */
  device?: FakeDevice;
}

export interface TestRuntime {
  runtime: Runtime;
  device: FakeDevice;
  api: FakeApi;
}

const startedRuntimes: Runtime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stop()));

/** Launches the real runtime on a fake device and a fake API. */
export async function startTestRuntime(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const device = options.device ?? createFakeDevice();
  const api = new FakeApi({
    'POST /auth/login': { accessToken: 'access-1', refreshToken: 'refresh-1' },
    'GET /account': TEST_ACCOUNT,
    ...options.stubs,
  });
  const runtime = await startRuntime(device.services, api.transport);
  startedRuntimes.push(runtime);
  // The app does this once its first signed-in screen is drawn.
  runtime.account.getValue()?.startPersistence();
  runtime.account.subscribe((account) => account?.startPersistence());
  return { runtime, device, api };
}

/** Like `startTestRuntime`, then signs in and sets `TEST_PIN`. */
export async function startSignedInRuntime(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
  const testRuntime = await startTestRuntime({ device: options.device });
  await testRuntime.runtime.session.signIn(TEST_ACCOUNT.email, 'test password');
  await testRuntime.runtime.lock.setPin(TEST_PIN);
  testRuntime.runtime.lock.closeBiometricsOffer();
  testRuntime.api.addStubs(options.stubs ?? {});
  return testRuntime;
}
