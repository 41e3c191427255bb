import { getAccount } from '@liasse/api-client';
import {
  failWithNetworkError,
  startSignedInRuntime,
  startTestRuntime,
  StubError,
  TEST_ACCOUNT,
  type RecordedRequest,
} from '../testing';

const UNAUTHORIZED = new StubError(401, 'unauthorized');
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function requireNewToken({ authorization }: RecordedRequest) {
  return authorization === 'Bearer access-2' ? TEST_ACCOUNT : UNAUTHORIZED;
}

it('shares one refresh between concurrent requests', async () => {
  const { api } = await startSignedInRuntime({
    stubs: { 'GET /account': requireNewToken, 'POST /auth/refresh': NEW_TOKENS },
  });

  const accounts = await Promise.all([getAccount(), getAccount()]);

  expect(accounts).toEqual([TEST_ACCOUNT, TEST_ACCOUNT]);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['is refused', UNAUTHORIZED, 'signed_out'],
  ['gives a token that is refused too', NEW_TOKENS, 'signed_out'],
  ['gets no response', failWithNetworkError, 'signed_in'],
  ['gets a 503', new StubError(503, 'service_unavailable'), 'signed_in'],
])('when the refresh %s, ends in the expected state', async (_name, stub, expectedStatus) => {
  const { runtime } = await startSignedInRuntime({
    stubs: { 'GET /account': UNAUTHORIZED, 'POST /auth/refresh': stub },
  });

  await expect(getAccount()).rejects.toThrow();

  expect(runtime.session.state.getValue().status).toBe(expectedStatus);
});

it('does not repeat a request from an ended session with the next token', async () => {
  const { api, runtime } = await startSignedInRuntime();
  api.addStubs({
    'GET /account': async () => {
      api.addStubs({ 'GET /account': TEST_ACCOUNT });
      await runtime.session.signOut('requested');
      await runtime.session.signIn('next@example.com', 'test password');
      return UNAUTHORIZED;
    },
  });

  await expect(getAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(runtime.session.state.getValue().status).toBe('signed_in');
});

it('removes previews and notifications on sign-out', async () => {
  const { runtime, device } = await startSignedInRuntime();
  jest.clearAllMocks();

  await runtime.session.signOut('requested');

  expect(device.services.fileStore.clearTemporaryFiles).toHaveBeenCalled();
  expect(device.services.notifications.cancelAll).toHaveBeenCalled();
});

it('cancels leftover notifications at a signed-out launch', async () => {
  const { device } = await startTestRuntime();

  expect(device.services.notifications.cancelAll).toHaveBeenCalled();
});
