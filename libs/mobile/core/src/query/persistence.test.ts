import { startSignedInRuntime, startTestRuntime, type TestRuntime } from '../testing';

const getClient = ({ runtime }: TestRuntime) => runtime.account.getValue()!.queryClient;

async function startWithCachedQuery(queryKey: string[]) {
  const app = await startSignedInRuntime();
  getClient(app).setQueryData(queryKey, ['cached']);
  await jest.runOnlyPendingTimersAsync();
  return app;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['documents', ['cached']],
  ['thumbnails', undefined],
])('after a restart, the %s query holds %p', async (keyPrefix, expectedData) => {
  const { device, runtime } = await startWithCachedQuery([keyPrefix]);
  runtime.stop();

  const restarted = await startTestRuntime({ device });

  expect(getClient(restarted).getQueryData([keyPrefix])).toEqual(expectedData);
});

it('writes only the query whose data changed', async () => {
  const app = await startWithCachedQuery(['documents']);
  const store = app.device.services.keyValueStorage.openStore('queries-account-1');
  const setString = jest.spyOn(store, 'setString');

  getClient(app).setQueryData(['documents'], ['cached']);
  getClient(app).setQueryData(['tasks'], ['new']);
  await jest.runOnlyPendingTimersAsync();

  expect(setString.mock.calls.map(([key]) => key)).toEqual(['["tasks"]']);
});

it('removes cached data on sign-out', async () => {
  const app = await startWithCachedQuery(['documents']);

  await app.runtime.session.signOut('expired');
  await app.runtime.session.signIn('camille@example.com', 'test password');

  expect(getClient(app).getQueryData(['documents'])).toBeUndefined();
});
