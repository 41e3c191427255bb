import NativeClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('copies text', () => {
  clipboard.copyText('4821');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('4821');
});
