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
