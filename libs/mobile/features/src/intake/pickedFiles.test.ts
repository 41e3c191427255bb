import { checkPickedFile } from './pickedFiles';

function checkSize(sizeBytes: number) {
  return checkPickedFile({
    status: 'copied',
    file: { uri: 'file:///a', name: 'a.pdf', sizeBytes },
  });
}

it('accepts a file of exactly 50 MB', () => {
  expect(checkSize(50_000_000)).toHaveProperty('file');
});

it('rejects a file one byte over 50 MB', () => {
  expect(checkSize(50_000_001)).toEqual({ name: 'a.pdf', reason: 'file_too_large' });
});

it('rejects an empty file', () => {
  expect(checkSize(0)).toEqual({ name: 'a.pdf', reason: 'file_empty' });
});

it('rejects a cloud file that could not be copied', () => {
  const checkedFile = checkPickedFile({ status: 'failed', name: 'a.pdf' });

  expect(checkedFile).toEqual({ name: 'a.pdf', reason: 'copy_failed' });
});
