import { act, screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { FlashMessageHost, hideFlashMessage, showFlashMessage } from './flashMessage';
import { ListState, type ListStatus } from './ListState';

function renderListState(status: ListStatus, onRetry = jest.fn()) {
  return renderThemed(
    <ListState
      status={status}
      loading={{ label: 'Loading' }}
      error={{ title: 'Could not load', retry: { label: 'Retry', onPress: onRetry } }}
      empty={{ title: 'No documents' }}
    />,
  );
}

test('a loading list exposes a labelled progress indicator', async () => {
  await renderListState('loading');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an empty list shows its title', async () => {
  await renderListState('empty');

  expect(screen.getByRole('heading', { name: 'No documents' })).toBeOnTheScreen();
});

test('a failed list can be retried', async () => {
  const onRetry = jest.fn();
  await renderListState('error', onRetry);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

describe('flash messages', () => {
  afterEach(() => act(hideFlashMessage));

  test('a message shown by the action of another replaces it', async () => {
    const action = { label: 'Undo', onPress: () => showFlashMessage({ message: 'Restored' }) };
    await renderThemed(<FlashMessageHost />);
    await act(() => showFlashMessage({ message: 'Completed', action }));

    await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Restored');
  });
});
