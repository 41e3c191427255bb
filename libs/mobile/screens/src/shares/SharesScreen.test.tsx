import { StubError } from '@liasse/core/testing';
import { createTestChanges, createTestDocument, createTestShare } from '@liasse/features/testing';
import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../testing';
import { SharesScreen } from './SharesScreen';

function renderShares(response: object) {
  return renderScreen(SharesScreen, {
    destinations: ['ShareComposer', 'ShareDetails'],
    stubs: {
      'GET /shares': response,
      'GET /document-changes': createTestChanges([createTestDocument()]),
    },
  });
}

describe('SharesScreen', () => {
  it('shows the recipient and the view count', async () => {
    await renderShares({ items: [createTestShare({ recipient: 'a@example.com', views: 3 })] });

    expect(await screen.findByText('a@example.com · 3 views')).toBeOnTheScreen();
  });

  it('opens the details of a share', async () => {
    const { getCurrentRoute } = await renderShares({ items: [createTestShare()] });

    await pressButton(/Electricity bill/);

    expect(getCurrentRoute()).toMatchObject({ params: { shareId: 'share-1' } });
  });

  it('leads to the composer when there is no share', async () => {
    const { getCurrentRoute } = await renderShares({ items: [] });

    await pressButton('Share documents');

    expect(getCurrentRoute()?.name).toBe('ShareComposer');
  });

  it('offers a retry when the list cannot be loaded', async () => {
    await renderShares(new StubError(404, 'not_found'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
