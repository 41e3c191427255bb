import { createFile } from '../testing/mockFileSystem';

import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text without treating a dismissal as an error', async () => {
  await shareSheet.shareText('https://liasse.test/s/1');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'https://liasse.test/s/1',
    failOnCancel: false,
  });
});

test('shares one file with its MIME type', async () => {
  const file = createFile('/cache/liasse/Dossier.pdf');

  await shareSheet.shareFiles([file]);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: file.uri,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shares files of different types together', async () => {
  const files = [createFile('/cache/liasse/a.pdf'), createFile('/cache/liasse/b.png')];

  await shareSheet.shareFiles(files);

  expect(jest.mocked(Share.open).mock.lastCall).toMatchObject([
    { urls: files.map(({ uri }) => uri), type: '*/*' },
  ]);
});

test('shares an outbox file from the cache directory, under its own name', async () => {
  await shareSheet.shareFiles([{ ...createFile('/documents/outbox/1f.pdf'), name: 'Bail.pdf' }]);

  expect(jest.mocked(Share.open).mock.lastCall).toMatchObject([
    { url: expect.stringMatching(/^file:\/\/\/cache\/liasse\/.+\/Bail\.pdf$/) },
  ]);
});
