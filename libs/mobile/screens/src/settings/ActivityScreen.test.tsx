import { screen } from '@testing-library/react-native';
import { renderScreen } from '../testing';
import { ActivityScreen } from './ActivityScreen';

function renderActivity(...entries: object[]) {
  const defaults = {
    action: 'signed_in',
    targetId: null,
    targetName: null,
    createdAt: '2027-01-11T09:00:00Z',
  };
  const items = entries.map((entry, index) => ({ id: String(index), ...defaults, ...entry }));
  return renderScreen(ActivityScreen, { stubs: { 'GET /activity': { items, nextCursor: null } } });
}

test('describes an entry and its target', async () => {
  await renderActivity({ action: 'share_code_rejected', targetName: 'Pay slip' });

  expect(await screen.findByText('Wrong code on a share')).toBeOnTheScreen();
  expect(screen.getByText('Pay slip')).toBeOnTheScreen();
});

test('names the new plan', async () => {
  await renderActivity({ action: 'plan_changed', targetId: 'trial' });

  expect(await screen.findByText('Premium trial')).toBeOnTheScreen();
});

test('groups entries by day', async () => {
  await renderActivity({}, {}, { createdAt: '2027-01-09T12:00:00Z' });

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '9 January 2027' })).toBeOnTheScreen();
});
