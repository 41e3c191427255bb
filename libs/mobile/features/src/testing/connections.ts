import type { BankMonitor, Connection, ConnectionPage, Organization } from '@liasse/api-client';

export function createTestOrganization(values: Partial<Organization> = {}): Organization {
  return {
    id: 'edf',
    name: 'EDF',
    monogram: 'EDF',
    universe: 'energy',
    isPartner: false,
    connectorKind: 'credentials',
    credentialFields: [
      { name: 'identifier', label: { en: 'Username', fr: 'Identifiant' }, inputMode: 'text' },
      { name: 'password', label: { en: 'Password', fr: 'Mot de passe' }, inputMode: 'text' },
    ],
    ...values,
  };
}

export function createTestConnection(values: Partial<Connection> = {}): Connection {
  return {
    id: 'connection-1',
    userId: 'account-1',
    orgId: 'edf',
    orgName: 'EDF',
    monogram: 'EDF',
    universe: 'energy',
    connectorKind: 'credentials',
    isPartner: false,
    countsTowardQuota: true,
    state: 'active',
    lastError: null,
    isSyncing: false,
    canSync: true,
    lastSyncAt: '2027-01-11T07:00:00Z',
    nextSyncAt: null,
    consentRequest: null,
    consentExpiresAt: null,
    documentCount: 0,
    lastDocumentDate: null,
    unseenDocumentIds: [],
    skippedDocumentCount: 0,
    bankAccounts: [],
    createdAt: '2027-01-01T09:00:00Z',
    ...values,
  };
}

export function createTestBankAccount(values: Partial<BankMonitor> = {}): BankMonitor {
  return {
    id: 'bank-account-1',
    connectionId: 'connection-1',
    accountLabel: 'Compte courant',
    ibanMasked: 'FR76 •••• 4821',
    balance: '1250.40',
    currency: 'EUR',
    updatedAt: '2027-01-11T06:00:00Z',
    ...values,
  };
}

/** The stub of `GET /connections`. */
export function createTestConnectionPage(items: Connection[]): ConnectionPage {
  return { items, nextCursor: null, usage: { connectionCount: items.length, bankCount: 0 } };
}
