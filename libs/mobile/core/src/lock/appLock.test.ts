import { startSignedInRuntime, startTestRuntime, TEST_PIN, type TestRuntime } from '../testing';

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };
const HOUR_MS = 3_600_000;

const getLockState = ({ runtime }: TestRuntime) => runtime.lock.state.getValue();

function restartApp({ runtime, device }: TestRuntime) {
  runtime.stop();
  return startTestRuntime({ device });
}

async function enterWrongPins({ runtime, device }: TestRuntime, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    device.advanceClock(HOUR_MS);
    await runtime.lock.verifyPin('000000');
  }
}

it('locks at launch', async () => {
  const app = await restartApp(await startSignedInRuntime());

  expect(getLockState(app).status).toBe('locked');
});

it('signs out at launch when no PIN was set', async () => {
  const app = await startTestRuntime();
  await app.runtime.session.signIn('camille@example.com', 'test password');

  const { runtime } = await restartApp(app);

  expect(runtime.session.state.getValue().status).toBe('signed_out');
});

it.each([
  [120_000, 'unlocked'],
  [120_001, 'locked'],
  [-1, 'locked'],
])('after %i ms in the background is %s', async (elapsedMs, expectedStatus) => {
  const app = await startSignedInRuntime();

  app.device.setAppStatus('background');
  app.device.advanceClock(elapsedMs);
  app.device.setAppStatus('active');

  expect(getLockState(app).status).toBe(expectedStatus);
});

it('never exposes content between the cover and the lock', async () => {
  const { runtime, device } = await startSignedInRuntime();
  const exposures: boolean[] = [];
  device.setAppStatus('background');
  device.advanceClock(HOUR_MS);
  runtime.lock.state.subscribe((state) =>
    exposures.push(state.status === 'unlocked' && !state.isCovered),
  );

  device.setAppStatus('active');

  expect(exposures).toEqual([false, false]);
});

it('does not store the PIN itself', async () => {
  const { device } = await startSignedInRuntime();

  expect(await device.services.secureStorage.getItem('pin')).not.toContain(TEST_PIN);
});

it('lengthens the delay with each wrong PIN from the third', async () => {
  const app = await startSignedInRuntime();
  const delaySeconds = [];

  for (let index = 0; index < 5; index += 1) {
    await enterWrongPins(app, 1);
    const delayMs = getLockState(app).nextAttemptTime - app.device.services.clock.getTime();
    delaySeconds.push(Math.max(delayMs, 0) / 1000);
  }

  expect(delaySeconds).toEqual([0, 0, 30, 60, 120]);
});

it('keeps the delay across a restart', async () => {
  const app = await startSignedInRuntime();
  await enterWrongPins(app, 3);

  const { runtime, device } = await restartApp(app);

  expect(await runtime.lock.verifyPin(TEST_PIN)).toBe(false);
  device.advanceClock(30_000);
  expect(await runtime.lock.verifyPin(TEST_PIN)).toBe(true);
});

it('resets the attempts after the right PIN', async () => {
  const app = await startSignedInRuntime();
  await enterWrongPins(app, 2);

  await app.runtime.lock.verifyPin(TEST_PIN);

  expect(getLockState(app).remainingAttemptCount).toBe(10);
});

it('signs out on the tenth wrong PIN', async () => {
  const app = await startSignedInRuntime();
  await enterWrongPins(app, 9);
  expect(app.runtime.session.state.getValue().status).toBe('signed_in');

  await enterWrongPins(app, 1);

  expect(app.runtime.session.state.getValue()).toMatchObject({ reason: 'pin_attempts' });
});

it('ignores biometrics that the user has not enabled', async () => {
  const app = await restartApp(await startSignedInRuntime());

  await app.runtime.lock.unlockWithBiometrics(PROMPT);

  expect(getLockState(app).status).toBe('locked');
});

it('unlocks with enabled biometrics', async () => {
  const firstLaunch = await startSignedInRuntime();
  await firstLaunch.runtime.lock.enableBiometrics(PROMPT);
  const app = await restartApp(firstLaunch);

  await app.runtime.lock.unlockWithBiometrics(PROMPT);

  expect(getLockState(app).status).toBe('unlocked');
});

it('does not hand a PIN that was being set at sign-out to the next account', async () => {
  const app = await startSignedInRuntime();
  const pinChange = app.runtime.lock.setPin('246802').catch(() => undefined);

  await app.runtime.session.signOut('expired');
  await pinChange;
  await app.runtime.session.signIn('next@example.com', 'test password');

  expect(getLockState(app).status).toBe('pin_setup');
});

it('stays locked when the app was suspended while a new PIN was hashed', async () => {
  const app = await startSignedInRuntime();
  const pinChange = app.runtime.lock.setPin('246802').catch(() => undefined);

  app.device.setAppStatus('background');
  app.device.advanceClock(HOUR_MS);
  app.device.setAppStatus('active');
  await pinChange;

  expect(getLockState(app).status).toBe('locked');
});
