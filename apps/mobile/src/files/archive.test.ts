import { createFile, readUri } from '../testing/mockFileSystem';

import { subscribe, zip } from 'react-native-zip-archive';

import { files } from '../testing/mockBlobUtil';
import { archive } from './archive';

jest.mock('react-native-zip-archive', () => ({ zip: jest.fn(), subscribe: jest.fn() }));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue(subscription);
  jest.mocked(zip).mockImplementation(async (source, target) => {
    jest.mocked(subscribe).mock.lastCall![0]({ progress: 0.5, filePath: target });
    createFile(target, `${files.get(target) ?? ''}zip(${source})`);
    return target;
  });
});

test('replaces an earlier archive', async () => {
  createFile('/cache/liasse/Liasse.zip', 'earlier');

  const { uri } = await archive.zipDirectory('export', 'Liasse.zip');

  expect(readUri(uri)).toBe('zip(/cache/liasse/export)');
});

test('reports progress', async () => {
  const onProgress = jest.fn();

  await archive.zipDirectory('export', 'Liasse.zip', onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('unsubscribes after a failure', async () => {
  jest.mocked(zip).mockRejectedValue(new Error('ERR_ZIP'));

  await expect(archive.zipDirectory('export', 'Liasse.zip')).rejects.toThrow('ERR_ZIP');
  expect(subscription.remove).toHaveBeenCalled();
});
