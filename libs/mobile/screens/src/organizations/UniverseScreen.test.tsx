import type { BankMonitor, Connection, Universe } from '@liasse/api-client';
import {
  createTestBankAccount,
  createTestConnection,
  createTestConnectionPage,
} from '@liasse/features/testing';
import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../testing';
import { UniverseScreen } from './UniverseScreen';

function renderUniverse(universe: Universe, connections: Connection[]) {
  return renderScreen(UniverseScreen, {
    params: { universe },
    destinations: ['Catalogue'],
    stubs: { 'GET /connections': createTestConnectionPage(connections) },
  });
}

function renderFinances(bankAccounts: BankMonitor[]) {
  return renderUniverse('finances', [createTestConnection({ universe: 'finances', bankAccounts })]);
}

it('shows the date of each organization’s last document', async () => {
  await renderUniverse('energy', [createTestConnection({ lastDocumentDate: '2027-01-04' })]);

  expect(await screen.findByText('Last document 4 Jan 2027')).toBeOnTheScreen();
});

it('opens the catalogue on an empty universe', async () => {
  const { getCurrentRoute } = await renderUniverse('health', [createTestConnection()]);

  await pressButton('Connect organization');

  expect(getCurrentRoute()).toMatchObject({ name: 'Catalogue', params: { universe: 'health' } });
});

it('shows a bank account’s balance, masked IBAN and time of reading', async () => {
  await renderFinances([createTestBankAccount()]);

  expect(await screen.findByText('€1,250.40')).toBeOnTheScreen();
  expect(screen.getByText('FR76 •••• 4821')).toBeOnTheScreen();
  expect(screen.getByText('Updated 3 hours ago')).toBeOnTheScreen();
});

it('totals the accounts of one currency', async () => {
  await renderFinances([
    createTestBankAccount(),
    createTestBankAccount({ id: 'card', balance: '-50.10' }),
  ]);

  expect(await screen.findByText('€1,200.30')).toBeOnTheScreen();
});

it('does not total accounts of different currencies', async () => {
  await renderFinances([
    createTestBankAccount(),
    createTestBankAccount({ id: 'swiss', currency: 'CHF' }),
  ]);

  await screen.findByText('€1,250.40');
  expect(screen.queryByText(/Total balance/)).toBeNull();
});
