import type { Share } from '@liasse/api-client';
import { failWithNetworkError } from '@liasse/core/testing';
import { createTestChanges, createTestDocument, createTestShare } from '@liasse/features/testing';
import { act, screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../testing';
import { ShareDetailsScreen } from './ShareDetailsScreen';

const REVOKE_ROUTE = 'POST /shares/share-1/revoke';
const REVOKED_SHARE = createTestShare({ state: 'revoked', revocationReason: 'owner' });

async function renderDetails(share: Share = createTestShare()) {
  const rendered = await renderScreen(ShareDetailsScreen, {
    params: { shareId: 'share-1', creation: { code: '4821' } },
    destinations: ['ShareComposer'],
    stubs: {
      'GET /shares': { items: [share] },
      'GET /document-changes': createTestChanges([createTestDocument()]),
    },
  });
  await screen.findByText(/Created on/);
  return rendered;
}

describe('ShareDetailsScreen', () => {
  it.each([
    ['Copy link', 'https://liasse.test/s/share-1'],
    ['Copy code', '4821'],
  ])('%s copies only %s', async (label, expected) => {
    const { device } = await renderDetails();

    await pressButton(label);

    expect(device.services.clipboard.copyText).toHaveBeenCalledWith(expected);
  });

  it('gives the share sheet the link without the code', async () => {
    const { device } = await renderDetails();

    await pressButton('Share link');

    expect(device.services.shareSheet.shareText).toHaveBeenCalledWith(
      'Here are my documents, shared securely with Liasse: https://liasse.test/s/share-1',
    );
  });

  it('follows the delivery state', async () => {
    const share = createTestShare({ recipient: 'agence@example.com', deliveryState: 'queued' });
    const { api, runtime } = await renderDetails(share);
    api.addStubs({ 'GET /shares': { items: [{ ...share, deliveryState: 'failed' }] } });

    await act(() => runtime.account.getValue()?.queryClient.invalidateQueries());

    expect(await screen.findByText(/could not be delivered/)).toBeOnTheScreen();
  });

  it('revokes after a confirmation', async () => {
    const { api } = await renderDetails();
    api.addStubs({ [REVOKE_ROUTE]: REVOKED_SHARE, 'GET /shares': { items: [REVOKED_SHARE] } });

    await pressButton('Revoke');
    await pressButton('Revoke');

    expect(await screen.findByText('Revoked by you')).toBeOnTheScreen();
  });

  it('reports a failed revocation', async () => {
    const { api } = await renderDetails();
    api.addStubs({ [REVOKE_ROUTE]: failWithNetworkError });

    await pressButton('Revoke');
    await pressButton('Revoke');

    expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  });

  it('does not offer the confirmation offline', async () => {
    const { device } = await renderDetails();
    await act(() => device.setOnline(false));

    await pressButton('Revoke');

    expect(screen.queryByRole('heading', { name: 'Revoke this share?' })).toBeNull();
  });

  it('shares the documents of a revoked share again', async () => {
    const { getCurrentRoute } = await renderDetails(REVOKED_SHARE);

    await pressButton('Share again');

    expect(getCurrentRoute()?.params).toEqual({ documentIds: ['document-1'] });
  });
});
