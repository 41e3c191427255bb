import { createTestDocument } from '../testing';
import { listFolders, resolveFolderName } from './folders';

test('lists folders alphabetically with their document counts', () => {
  const documents = ['Work', '', 'École', 'Work'].map((folder) => createTestDocument({ folder }));

  expect(listFolders(documents)).toEqual([
    { name: 'École', documentCount: 1 },
    { name: 'Work', documentCount: 2 },
  ]);
});

test('a name typed without its accents resolves to the existing folder', () => {
  expect(resolveFolderName('impots', [{ name: 'Impôts', documentCount: 1 }])).toBe('Impôts');
});
