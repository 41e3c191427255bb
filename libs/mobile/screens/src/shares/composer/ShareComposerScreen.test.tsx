import type { ShareCreation } from '@liasse/api-client';
import { failWithNetworkError, StubError } from '@liasse/core/testing';
import { createTestChanges, createTestDocument, createTestShare } from '@liasse/features/testing';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen } from '../../testing';
import { ShareComposerScreen } from './ShareComposerScreen';

const CODE_LABEL = 'Code of 4 to 8 digits';
const NUMBER_LABEL = 'Recipient’s mobile number';

async function renderComposer(creationResponse: object = createTestShare()) {
  const rendered = await renderScreen(ShareComposerScreen, {
    params: { documentIds: ['document-1'] },
    destinations: ['ShareDetails'],
    stubs: {
      'POST /shares': creationResponse,
      'GET /document-changes': createTestChanges([createTestDocument()]),
      'GET /share-options': {
        canSendSms: false,
        recentRecipients: [{ channel: 'email', recipient: 'agence@example.com' }],
      },
    },
  });
  await screen.findByText('Electricity bill');
  const listCreations = () =>
    rendered.api.getRequests('POST /shares').map(({ body }) => body as ShareCreation);
  return { ...rendered, listCreations };
}

async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function sendSms(phoneNumber: string) {
  await selectOption('Contact');
  await selectOption('SMS');
  await fillField(NUMBER_LABEL, phoneNumber);
  await pressButton('Send');
}

describe('ShareComposerScreen', () => {
  it('creates a seven-day link with a random code by default', async () => {
    const { listCreations } = await renderComposer();

    await pressButton('Create link');

    expect(listCreations()).toMatchObject([
      {
        docIds: ['document-1'],
        channel: 'link_only',
        code: expect.stringMatching(/^\d{6}$/),
        expiresAt: '2027-01-18T09:00:00.000Z',
      },
    ]);
  });

  it('passes the code to the result', async () => {
    const { getCurrentRoute } = await renderComposer();

    await fillField(CODE_LABEL, '0482');
    await pressButton('Create link');

    await waitFor(() =>
      expect(getCurrentRoute()?.params).toEqual({ shareId: 'share-1', creation: { code: '0482' } }),
    );
  });

  it('sends to a recent recipient', async () => {
    const { listCreations } = await renderComposer();

    await selectOption('Contact');
    await pressButton('Recent recipients');
    await selectOption('agence@example.com');
    await pressButton('Send');

    expect(listCreations()).toMatchObject([{ channel: 'email', recipient: 'agence@example.com' }]);
  });

  it('opens the phone’s SMS composer when the server cannot send', async () => {
    const share = createTestShare({ recipient: '+33612345678', deliveryState: 'manual' });
    const { device } = await renderComposer(share);

    await sendSms('06 12 34 56 78');

    await waitFor(() =>
      expect(device.services.links.composeSms).toHaveBeenCalledWith(
        '+33612345678',
        `Here are my documents, shared securely with Liasse: ${share.url}`,
      ),
    );
  });

  it('shows a refused number beside its field', async () => {
    const details = { fields: [{ name: 'recipient' }] };
    await renderComposer(new StubError(422, 'validation_failed', details));

    await sendSms('06 12');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a mobile number/);
  });

  it('retries with the same request id', async () => {
    const { listCreations } = await renderComposer(failWithNetworkError);
    await pressButton('Create link');
    await screen.findByText(/can’t be reached/);

    await pressButton('Create link');

    const [first, second] = listCreations();
    expect(second?.requestId).toEqual(expect.stringMatching(`^${first?.requestId}$`));
  });

  it('uses a new request id once a value has changed', async () => {
    const { listCreations } = await renderComposer(failWithNetworkError);
    await pressButton('Create link');
    await screen.findByText(/can’t be reached/);

    await selectOption('1 day');
    await pressButton('Create link');

    expect(new Set(listCreations().map(({ requestId }) => requestId)).size).toBe(2);
  });

  it('is disabled offline', async () => {
    const { device } = await renderComposer();

    await act(() => device.setOnline(false));

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
  });

  it('asks before discarding typed text', async () => {
    await renderComposer();
    await fillField(CODE_LABEL, '0482');

    await pressButton('Cancel');

    expect(await screen.findByRole('heading', { name: /Discard/ })).toBeOnTheScreen();
  });
});
