import { ApiError, type WriteOperation } from '@liasse/core';
import { act, screen } from '@testing-library/react-native';
import { pressButton, renderScreen, type TestRuntime } from '../testing';
import { ConnectionStrip } from './ConnectionStrip';
import { SignOutSheet } from './SignOutSheet';

async function enqueueRefusedWrite({ runtime }: TestRuntime) {
  const { writeQueue } = runtime.account.getValue()!;
  const operation: WriteOperation<null> = {
    kind: 'test',
    topics: [],
    getLabel: () => 'Lease.pdf',
    sendWrite: jest.fn().mockRejectedValueOnce(new ApiError('file_too_large', 413)),
  };
  await act(() => writeQueue.enqueue(operation, { payload: null }));
  return operation;
}

it('counts the waiting changes while offline', async () => {
  const app = await renderScreen(ConnectionStrip);
  await act(() => app.device.setOnline(false));

  await enqueueRefusedWrite(app);

  expect(screen.getByRole('button', { name: 'You are offline, 1 change waiting' })).toBeVisible();
});

it('gives the reason for a refused change', async () => {
  await enqueueRefusedWrite(await renderScreen(ConnectionStrip));

  await pressButton('1 change refused');

  expect(await screen.findByText('This file is larger than 50 MB.')).toBeOnTheScreen();
});

it('sends a refused change again on Retry', async () => {
  const { sendWrite } = await enqueueRefusedWrite(await renderScreen(ConnectionStrip));
  await pressButton('1 change refused');

  await pressButton('Retry Lease.pdf');

  expect(sendWrite).toHaveBeenCalledTimes(2);
});

it('discards a change after a confirmation', async () => {
  const app = await renderScreen(ConnectionStrip);
  await enqueueRefusedWrite(app);
  await pressButton('1 change refused');

  await pressButton('Discard Lease.pdf');
  await pressButton('Discard');

  expect(app.runtime.account.getValue()?.writeQueue.writes.getValue()).toEqual([]);
});

it('warns before a sign-out that would lose a change', async () => {
  const app = await renderScreen(() => <SignOutSheet visible onClose={jest.fn()} />);

  await enqueueRefusedWrite(app);

  expect(await screen.findByText(/1 upload or change has not reached/)).toBeOnTheScreen();
});
